import { bookingParamsSchema, enrollmentSchema } from '../bookings/booking-schemas.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { PAGE_RESPONSE } from '../pages/render-page.js';
import { openCheckout } from './checkout-service.js';
import { checkoutRequestSchema, checkoutSchema, paymentParamsSchema } from './payment-schemas.js';
import { markRefundReturned } from './refund-service.js';
import { renderCheckoutReturnPage } from './return-pages.js';

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/checkout',
    operationId: 'openCheckout',
    summary: "Creates or resumes a pending booking's checkout, or changes its payment method",
    tags: ['Bookings', 'Classes'],
    params: bookingParamsSchema,
    body: checkoutRequestSchema,
    response: checkoutSchema,
    handle: ({ context, userId, params, body }) =>
      openCheckout(context, userId, params.bookingId, body.paymentMethod),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/refund-returned',
    operationId: 'markRefundReturned',
    summary: 'Records that the teacher returned refundDueMinor outside the app',
    tags: ['Bookings'],
    params: bookingParamsSchema,
    response: enrollmentSchema,
    handle: ({ context, userId, params }) =>
      markRefundReturned(context.pool, userId, params.bookingId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/payments/{paymentId}/return',
    operationId: 'getCheckoutReturnPage',
    summary: 'The page after a checkout. It opens tadasa://bookings/{bookingId}',
    params: paymentParamsSchema,
    ...PAGE_RESPONSE,
    handle: ({ context, params }) => renderCheckoutReturnPage(context, params.paymentId),
  }),
];
