import { classParamsSchema } from '../classes/class-schemas.js';
import { defineRoute } from '../http/route.js';
import {
  bookingPageSchema,
  bookingParamsSchema,
  bookingSchema,
  myBookingsQuerySchema,
  newBookingSchema,
} from './booking-schemas.js';
import { cancelBooking, getMyBooking, listMyBookings } from './booking-service.js';
import { createBooking } from './create-booking.js';

export const bookingRoutes = [
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/bookings',
    operationId: 'createBooking',
    summary: 'Takes a seat. A card or PayPal booking then needs a checkout',
    tags: ['Bookings', 'Classes'],
    params: classParamsSchema,
    body: newBookingSchema,
    status: 201,
    response: bookingSchema,
    handle: ({ context, userId, params, body }) =>
      createBooking(context, userId, params.classId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/{bookingId}',
    operationId: 'getBooking',
    summary: "Returns one of the caller's bookings",
    tags: ['Bookings'],
    params: bookingParamsSchema,
    response: bookingSchema,
    handle: ({ context, userId, params }) => getMyBooking(context.pool, userId, params.bookingId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/bookings',
    operationId: 'listMyBookings',
    summary: "Lists the caller's bookings: earliest first, or latest first for past",
    tags: ['Bookings'],
    query: myBookingsQuerySchema,
    response: bookingPageSchema,
    handle: ({ context, userId, query }) => listMyBookings(context.pool, userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/cancel',
    operationId: 'cancelBooking',
    summary: "Cancels the caller's booking and refunds what was paid",
    tags: ['Bookings', 'Classes'],
    params: bookingParamsSchema,
    response: bookingSchema,
    handle: ({ context, userId, params }) => cancelBooking(context.pool, userId, params.bookingId),
  }),
];
