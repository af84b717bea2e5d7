import { Router, type Response } from 'express';
import type { FakePaypal } from './fake-paypal.js';
import type { FakeStripe } from './fake-stripe.js';
import {
  renderCardPage,
  renderClosedPage,
  renderOnboardingPage,
  renderPaypalPage,
  TEST_CARD_NUMBER,
} from './page-templates.js';

const removeSpaces = (text: string) => text.replaceAll(' ', '');
const sendClosedPage = (response: Response) => response.status(410).send(renderClosedPage());

/**
 * Each page posts to its own URL, sends its webhooks, then redirects to the return URL.
 * A POST with no body succeeds; `cardNumber` or `outcome`, as a form or JSON, selects a failure.
 */
export function createPageRoutes(stripe: FakeStripe, paypal: FakePaypal) {
  const router = Router();

  router.all('/stripe/onboarding/:id', async ({ method, params }, response) => {
    const link = stripe.accountLinkById.get(params.id);
    if (!link) return sendClosedPage(response);
    if (link.expiresAt <= new Date()) return response.redirect(303, link.refreshUrl);
    if (method !== 'POST') return response.send(renderOnboardingPage(link.returnUrl));
    link.expiresAt = new Date();
    await stripe.setAccountReady(link.accountId, true);
    response.redirect(303, link.returnUrl);
  });

  router.all('/stripe/checkout/:id', async ({ method, params, body }, response) => {
    const session = stripe.sessions.find(({ id }) => id === params.id);
    if (session?.status !== 'open') return sendClosedPage(response);
    if (method !== 'POST') return response.send(renderCardPage(session));
    if (removeSpaces(body?.cardNumber ?? TEST_CARD_NUMBER) !== removeSpaces(TEST_CARD_NUMBER)) {
      await stripe.declineCard(session);
      return response.send(renderCardPage(session, 'Your card was declined. Try the test card.'));
    }
    await stripe.paySession(session);
    response.redirect(303, session.returnUrl);
  });

  router.all('/paypal/checkout/:id', async ({ method, params, body }, response) => {
    const order = paypal.orders.find(({ id }) => id === params.id);
    if (!order || order.capture) return sendClosedPage(response);
    if (method !== 'POST') return response.send(renderPaypalPage(order));
    await paypal.approveOrder(order, body?.outcome ?? 'COMPLETED');
    response.redirect(303, order.returnUrl);
  });

  return router;
}
