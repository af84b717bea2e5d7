import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Response } from 'express';
import {
  FakePaypal,
  PAYPAL_CLIENT_ID,
  PAYPAL_CLIENT_SECRET,
  PAYPAL_WEBHOOK_ID,
} from './fake-paypal.js';
import { FakeStripe, STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET } from './fake-stripe.js';
import { createPageRoutes } from './page-routes.js';
import { createPaypalApi } from './paypal-api.js';
import { createApiMonitor, sendProviderError } from './provider-http.js';
import { createStripeApi } from './stripe-api.js';
import { WebhookSender } from './webhook-sender.js';

const parseJsonBody = express.json({
  verify(_request, response: Response, rawBody) {
    response.locals.rawBody = rawBody.toString();
  },
});

/**
 * Serves the parts of Stripe and PayPal that the adapters use. `requestedPort` 0 selects a free port.
 * `pagesHostname` is the name by which a browser reaches it.
 */
export async function startFakeProvider(
  host = '127.0.0.1',
  requestedPort = 0,
  pagesHostname = host,
) {
  const webhooks = new WebhookSender();
  const stripe = new FakeStripe(webhooks);
  const paypal = new FakePaypal(webhooks);
  const { middleware: monitorRequest, requests, setFaults } = createApiMonitor();

  const app = express();
  const httpServer = app.listen(requestedPort, host);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const apiUrl = `http://${host}:${port}`;
  const pagesUrl = `http://${pagesHostname}:${port}`;
  app.use(parseJsonBody, express.urlencoded({ extended: true }));
  app.use(createPageRoutes(stripe, paypal));
  app.use(monitorRequest, createStripeApi(stripe, pagesUrl), createPaypalApi(paypal, pagesUrl));
  app.use(sendProviderError);

  return {
    stripe,
    paypal,
    webhooks,
    requests,
    setFaults,
    /** The variables that point the production adapters here. */
    environment: {
      STRIPE_SECRET_KEY,
      STRIPE_WEBHOOK_SECRET,
      STRIPE_API_URL: apiUrl,
      PAYPAL_CLIENT_ID,
      PAYPAL_CLIENT_SECRET,
      PAYPAL_WEBHOOK_ID,
      PAYPAL_API_URL: apiUrl,
    },
    reset() {
      requests.length = 0;
      setFaults();
      webhooks.reset();
      stripe.reset();
      paypal.reset();
    },
    stop: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

export type FakeProvider = Awaited<ReturnType<typeof startFakeProvider>>;
