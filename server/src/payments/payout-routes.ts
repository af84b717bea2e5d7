import { definePublicRoute, defineRoute } from '../http/route.js';
import { PAGE_RESPONSE } from '../pages/render-page.js';
import {
  onboardingLinkSchema,
  onboardingRequestSchema,
  payoutsSchema,
  stripeAccountParamsSchema,
} from './payment-schemas.js';
import { createOnboardingLink, getPayouts, refreshPayouts } from './payout-service.js';
import { renderOnboardingExpiredPage, renderOnboardingReturnPage } from './return-pages.js';

export const payoutRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/payouts',
    operationId: 'getPayouts',
    summary:
      'Returns the payment methods and Stripe countries on offer, and which methods are set up',
    tags: ['Me'],
    response: payoutsSchema,
    handle: ({ context, userId }) => getPayouts(context, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/payouts/refresh',
    operationId: 'refreshPayouts',
    summary: "Asks Stripe whether the caller's account is ready",
    tags: ['Me', 'Classes'],
    response: payoutsSchema,
    handle: ({ context, userId }) => refreshPayouts(context, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/stripe-onboarding',
    operationId: 'createStripeOnboardingLink',
    summary: "Starts or continues the onboarding of the caller's Stripe account",
    tags: ['Me'],
    body: onboardingRequestSchema,
    response: onboardingLinkSchema,
    handle: ({ context, userId, body }) => createOnboardingLink(context, userId, body.country),
  }),
  definePublicRoute({
    method: 'get',
    path: '/stripe-onboarding/{accountId}/return',
    operationId: 'getOnboardingReturnPage',
    summary: 'The page after Stripe onboarding. It opens tadasa://payouts',
    params: stripeAccountParamsSchema,
    ...PAGE_RESPONSE,
    handle: ({ context, params }) => renderOnboardingReturnPage(context, params.accountId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/stripe-onboarding/expired',
    operationId: 'getOnboardingExpiredPage',
    summary: 'The page for a used or expired onboarding link. It opens tadasa://payouts',
    ...PAGE_RESPONSE,
    handle: renderOnboardingExpiredPage,
  }),
];
