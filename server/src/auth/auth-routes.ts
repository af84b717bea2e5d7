import { definePublicRoute, defineRoute } from '../http/route.js';
import { getSessionRoom } from '../realtime/rooms.js';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from './auth-schemas.js';
import { deleteSession } from './session-repository.js';
import { sendSignInCode, signInWithCode } from './sign-in-service.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'Emails a six-digit sign-in code',
    body: codeRequestSchema,
    handle: ({ context, body, request }) => sendSignInCode(context, body.email, request.ip ?? ''),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchanges a sign-in code for a session token, creating the account if needed',
    body: codeVerificationSchema,
    response: signInResultSchema,
    handle: ({ context, body }) => signInWithCode(context.pool, body.email, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Ends the current session',
    async handle({ context, sessionId }) {
      await deleteSession(context.pool, sessionId);
      context.socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  }),
];
