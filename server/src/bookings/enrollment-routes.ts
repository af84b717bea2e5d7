import { classDetailSchema, classParamsSchema } from '../classes/class-schemas.js';
import { defineRoute } from '../http/route.js';
import {
  attendanceSchema,
  bookingParamsSchema,
  cancellationSchema,
  enrollmentPageSchema,
  enrollmentSchema,
  enrollmentsQuerySchema,
} from './booking-schemas.js';
import { cancelClass } from './cancel-class.js';
import { getEnrollmentPage, updateEnrollment } from './enrollment-service.js';

export const enrollmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/bookings',
    operationId: 'listEnrollments',
    summary: "Lists a class's bookings for its teacher: refunds due and unpaid ones first",
    tags: ['Bookings'],
    params: classParamsSchema,
    query: enrollmentsQuerySchema,
    response: enrollmentPageSchema,
    handle: ({ context, userId, params, query }) =>
      getEnrollmentPage(context.pool, userId, params.classId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/cash-received',
    operationId: 'markCashReceived',
    summary: 'Records that the teacher received the cash',
    tags: ['Bookings'],
    params: bookingParamsSchema,
    response: enrollmentSchema,
    handle: ({ context, userId, params }) =>
      updateEnrollment(context.pool, userId, params.bookingId, { type: 'cash_received' }),
  }),
  defineRoute({
    method: 'put',
    path: '/bookings/{bookingId}/attendance',
    operationId: 'recordAttendance',
    summary: 'Records or clears attendance, from 30 minutes before the start',
    tags: ['Bookings'],
    params: bookingParamsSchema,
    body: attendanceSchema,
    response: enrollmentSchema,
    handle: ({ context, userId, params, body }) =>
      updateEnrollment(context.pool, userId, params.bookingId, {
        type: 'attendance_recorded',
        status: body.status,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/{bookingId}/remove',
    operationId: 'removeEnrollment',
    summary: 'Cancels one booking as the teacher and refunds what was paid',
    tags: ['Bookings', 'Classes'],
    params: bookingParamsSchema,
    body: cancellationSchema,
    response: enrollmentSchema,
    handle: ({ context, userId, params, body }) =>
      updateEnrollment(context.pool, userId, params.bookingId, {
        type: 'cancelled',
        cause: 'teacher',
        reason: body.reason,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/cancel',
    operationId: 'cancelClass',
    summary: 'Cancels a class and its bookings, refunds what was paid and notifies the students',
    tags: ['Bookings', 'Classes', 'Teachers'],
    params: classParamsSchema,
    body: cancellationSchema,
    response: classDetailSchema,
    handle: ({ context, userId, params, body }) =>
      cancelClass(context, userId, params.classId, body.reason),
  }),
];
