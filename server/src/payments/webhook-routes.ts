import express from 'express';
import { binarySchema } from '../http/field-schemas.js';
import { definePublicRoute } from '../http/route.js';
import { handleWebhook } from './webhook-service.js';

const MAX_WEBHOOK_BODY_BYTES = 1_000_000;

/** A signature covers the body's exact bytes. */
const RAW_BODY = {
  body: binarySchema,
  bodyParser: {
    contentType: 'application/json',
    middleware: express.raw({ type: 'application/json', limit: MAX_WEBHOOK_BODY_BYTES }),
  },
};

export const webhookRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/webhooks/stripe',
    operationId: 'receiveStripeWebhook',
    summary: "Receives the signed events of teachers' Stripe accounts",
    ...RAW_BODY,
    handle: ({ context, body, request }) => handleWebhook(context, 'card', body, request.headers),
  }),
  definePublicRoute({
    method: 'post',
    path: '/webhooks/paypal',
    operationId: 'receivePaypalWebhook',
    summary: "Receives PayPal's signed events",
    ...RAW_BODY,
    handle: ({ context, body, request }) => handleWebhook(context, 'paypal', body, request.headers),
  }),
];
