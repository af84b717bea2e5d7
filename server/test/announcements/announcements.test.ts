import { describe, expect, it } from 'vitest';
import { MESSAGE_LIMIT } from '../../src/chat/message-service.js';
import { consumeRateLimit } from '../../src/http/rate-limit.js';
import { connectSocket, waitForEvent } from '../realtime/test-sockets.js';
import {
  createBookedClass,
  createTestBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { createPendingBooking } from '../support/payment-factories.js';
import { cancelBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';

const body = 'We meet at the north gate today.';

function postAnnouncement({ teacher, yogaClass }, tempId = 'first') {
  return teacher.api.post(`/classes/${yogaClass.id}/announcements`).send({ tempId, body });
}

async function fetchConversations(user) {
  return (await user.api.get('/me/conversations').expect(200)).body.items;
}

async function createClassWithTwoStudents() {
  const fixture = await createBookedClass();
  const secondStudent = await createTestStudent();
  await createTestBooking(secondStudent, fixture.yogaClass);
  return { ...fixture, students: [fixture.student, secondStudent] };
}

describe('POST /classes/{classId}/announcements', () => {
  it("adds an unread message to each booked student's chat", async () => {
    const fixture = await createClassWithTwoStudents();

    await postAnnouncement(fixture).expect(201, { recipientCount: 2 });

    for (const student of fixture.students) {
      expect(await fetchConversations(student)).toMatchObject([
        { classId: fixture.yogaClass.id, lastMessage: { body }, unreadCount: 1 },
      ]);
    }
  });

  it('emits message:new to a connected student', async () => {
    const fixture = await createBookedClass();
    const message = waitForEvent(await connectSocket(fixture.student), 'message:new');

    await postAnnouncement(fixture);

    expect(await message).toMatchObject({ senderId: fixture.teacher.id, body });
  });

  it('creates a message notification', async () => {
    const fixture = await createBookedClass();

    await postAnnouncement(fixture);

    expect(await fetchNotifications(fixture.student, 'message')).toHaveLength(1);
  });

  it('stores one message when the same tempId is sent twice concurrently', async () => {
    const fixture = await createClassWithTwoStudents();

    await Promise.all([1, 2].map(() => postAnnouncement(fixture).expect(201)));

    expect(await fetchConversations(fixture.student)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('skips pending and cancelled bookings', async () => {
    const fixture = await createPendingBooking('card');
    const student = await createTestStudent();
    const booking = await createTestBooking(student, fixture.yogaClass);
    await cancelBooking(student, booking);

    expect((await postAnnouncement(fixture)).body).toEqual({ recipientCount: 0 });
  });

  it('counts as one message in the rate limit', async () => {
    const fixture = await createClassWithTwoStudents();
    for (let count = 1; count < MESSAGE_LIMIT.maxCount; count++) {
      await consumeRateLimit(server.pool, MESSAGE_LIMIT, fixture.teacher.id);
    }

    expect((await postAnnouncement(fixture, 'first')).status).toBe(201);
    expect((await postAnnouncement(fixture, 'second')).status).toBe(429);
  });

  it('returns 403 to a booked student', async () => {
    const { student, yogaClass } = await createBookedClass();

    expect((await postAnnouncement({ teacher: student, yogaClass })).status).toBe(403);
  });
});
