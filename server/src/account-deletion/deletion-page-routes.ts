import express, { type Response } from 'express';
import { z } from 'zod';
import { codeRequestSchema, codeVerificationSchema } from '../auth/auth-schemas.js';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-service.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../http/error-codes.js';
import { parseInput } from '../http/parse-input.js';
import { definePublicRoute } from '../http/route.js';
import { PAGE_RESPONSE } from '../pages/render-page.js';
import { findUserIdByEmail } from '../users/user-repository.js';
import { renderCodeForm, renderDeletionResult, renderEmailForm } from './deletion-pages.js';
import { deleteAccount } from './deletion-service.js';

const FORM_PARSER = {
  contentType: 'application/x-www-form-urlencoded',
  middleware: express.urlencoded(),
};

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  validation_failed: 'Enter an email like name@example.com',
  code_invalid: 'Code invalid or expired',
  rate_limited: 'Too many tries. Wait a while and try again.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
};

/** Sets the status of an error that the form can explain, and returns its text. Rethrows others. */
function handleFormError(error: unknown, response: Response): string {
  const message = error instanceof ApiError && MESSAGE_BY_ERROR_CODE[error.code];
  if (!message) throw error;
  response.status(STATUS_BY_ERROR_CODE[error.code]);
  return message;
}

async function deleteAccountByCode(context: AppContext, fields: object): Promise<string> {
  const { email, code } = parseInput(codeVerificationSchema, fields);
  await consumeSignInCode(context.pool, email, code);
  const userId = await findUserIdByEmail(context.pool, email);
  if (!userId) return renderDeletionResult('Nothing to delete', `${email} has no Tadasa account.`);
  await deleteAccount(context, userId);
  return renderDeletionResult('Your account is deleted', 'You’re signed out on every device.');
}

/** Account deletion in a browser. The handlers validate, so that an error is shown inside the form. */
export const deletionPageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/account-deletion',
    operationId: 'getDeletionPage',
    summary: 'Asks for the email of the account to delete',
    ...PAGE_RESPONSE,
    handle: () => renderEmailForm(''),
  }),
  definePublicRoute({
    method: 'post',
    path: '/account-deletion/code',
    operationId: 'submitDeletionEmail',
    summary: 'Emails a code, and asks for it',
    bodyParser: FORM_PARSER,
    body: z.object({ email: z.string() }),
    ...PAGE_RESPONSE,
    async handle({ context, body, request, response }) {
      try {
        const { email } = parseInput(codeRequestSchema, body);
        await sendSignInCode(context, email, request.ip ?? '');
        return renderCodeForm(email);
      } catch (error) {
        return renderEmailForm(body.email, handleFormError(error, response));
      }
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/account-deletion/confirm',
    operationId: 'submitDeletionCode',
    summary: 'Deletes the account that the code was sent to',
    bodyParser: FORM_PARSER,
    body: z.object({ email: z.string(), code: z.string() }),
    ...PAGE_RESPONSE,
    handle: ({ context, body, response }) =>
      deleteAccountByCode(context, body).catch((error: unknown) =>
        renderCodeForm(body.email, handleFormError(error, response)),
      ),
  }),
];
