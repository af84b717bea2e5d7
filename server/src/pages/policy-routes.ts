import { definePublicRoute } from '../http/route.js';
import { renderCommunityRulesPage } from './community-rules-page.js';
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
  definePublicRoute({
    method: 'get',
    path: '/community-rules',
    operationId: 'getCommunityRulesPage',
    summary: 'States what members may not do, and how to report it',
    ...PAGE_RESPONSE,
    handle: ({ context }) => renderCommunityRulesPage(context.mailer.senderAddress),
  }),
];
