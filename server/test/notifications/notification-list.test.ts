import { describe, expect, it } from 'vitest';
import { createNotifications } from '../../src/notifications/create-notifications.js';
import { fetchNotifications } from '../support/booking-factories.js';
import { advanceTime, server } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';
import { insertBookedClass } from './notification-factories.js';

async function getUnreadCount(user: TestUser) {
  return (await user.api.get('/me/notifications/unread-count').expect(200)).body.unreadCount;
}

describe('GET /me/notifications', () => {
  it('returns the class, the booking and the details of a notification', async () => {
    const { student, classId, bookingId, references } = await insertBookedClass();
    await createNotifications(server.pool, [
      { type: 'reminder', details: { hoursBeforeStart: 24 }, ...references },
    ]);

    const [notification] = await fetchNotifications(student);

    expect(notification).toMatchObject({
      type: 'reminder',
      refId: classId,
      read: false,
      createdAt: '2027-06-08T08:41:00.000Z',
      details: { hoursBeforeStart: 24 },
      class: { id: classId, title: 'Golden Hour Hatha', teacher: { displayName: 'Inés Ferrer' } },
      booking: { id: bookingId, paymentMethod: 'paypal', amountMinor: 1800, refundStatus: null },
      message: null,
    });
    expect(new Date(notification.class.startsAt)).toEqual(new Date('2027-06-12T07:00:00Z'));
  });

  it('reports the refund status of a refunded booking', async () => {
    const { student, notifyStudent } = await insertBookedClass({ paymentStatus: 'refunded' });
    await notifyStudent();

    const [notification] = await fetchNotifications(student);

    expect(notification.booking.refundStatus).toBe('refunded');
  });

  it('shows the current name of a user who was renamed after the event', async () => {
    const { student, teacher, notifyStudent } = await insertBookedClass();
    await notifyStudent();
    await teacher.api.patch('/me').send({ displayName: 'Inés Soler' });

    const [notification] = await fetchNotifications(student);

    expect(notification.class.teacher.displayName).toBe('Inés Soler');
  });

  it("omits other users' notifications", async () => {
    const { teacher, notifyStudent } = await insertBookedClass();
    await notifyStudent();

    expect(await fetchNotifications(teacher)).toEqual([]);
  });

  it('lists the newest first', async () => {
    const { student, references, notifyStudent } = await insertBookedClass();
    await notifyStudent();
    advanceTime({ minutes: 1 });
    await createNotifications(server.pool, [{ type: 'class_cancelled', ...references }]);

    expect(await fetchNotifications(student)).toMatchObject([
      { type: 'class_cancelled' },
      { type: 'payment_received' },
    ]);
  });

  it('pages through notifications with equal timestamps without a gap or a repeat', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    await Promise.all([notifyStudent(), notifyStudent(), notifyStudent()]);

    const firstPage = (await student.api.get('/me/notifications').query({ limit: 2 })).body;
    const secondPage = (
      await student.api.get('/me/notifications').query({ limit: 2, cursor: firstPage.nextCursor })
    ).body;

    expect([...firstPage.items, ...secondPage.items]).toEqual(await fetchNotifications(student));
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('marking notifications as read', () => {
  it('lowers the unread count by one for a single notification', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    await Promise.all([notifyStudent(), notifyStudent()]);
    const [notification] = await fetchNotifications(student);

    await student.api.post(`/notifications/${notification.id}/read`).expect(204);

    expect(await getUnreadCount(student)).toBe(1);
  });

  it("returns 404 for another user's notification and leaves it unread", async () => {
    const { student, teacher, notifyStudent } = await insertBookedClass();
    await notifyStudent();
    const [notification] = await fetchNotifications(student);

    await teacher.api.post(`/notifications/${notification.id}/read`).expect(404);

    expect(await getUnreadCount(student)).toBe(1);
  });

  it("marks all of the caller's notifications and no others", async () => {
    const caller = await insertBookedClass();
    const other = await insertBookedClass();
    await Promise.all([caller.notifyStudent(), caller.notifyStudent(), other.notifyStudent()]);

    await caller.student.api.post('/me/notifications/read').expect(204);

    expect(await getUnreadCount(caller.student)).toBe(0);
    expect(await getUnreadCount(other.student)).toBe(1);
  });
});
