import { definePublicRoute } from '../http/route.js';
import { renderPrivacyPage } from './privacy-page.js';
import { PAGE_RESPONSE } from './render-page.js';

export const policyRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'Explains what data is kept and why',
    ...PAGE_RESPONSE,
    handle: ({ context }) => renderPrivacyPage(context.mailer.senderAddress),
  }),
];
