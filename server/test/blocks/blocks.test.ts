import { describe, expect, it } from 'vitest';
import { createTestChat, openConversation } from '../chat/chat-factories.js';
import { createBookedClass, fetchBooking } from '../support/booking-factories.js';
import { createTestClass, fetchClass } from '../support/class-factories.js';
import { postBooking } from '../support/requests.js';
import { advanceTime } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import {
  createFullClass,
  createOfferedSeat,
  listOfferHolderIds,
  postWaitlistEntry,
} from '../waitlist/waitlist-factories.js';

function blockUser(blocker, blockedUser) {
  return blocker.api.put(`/users/${blockedUser.id}/block`).expect(204);
}

function unblockUser(blocker, blockedUser) {
  return blocker.api.delete(`/users/${blockedUser.id}/block`).expect(204);
}

describe.each([
  ['student', 'teacher'],
  ['teacher', 'student'],
])('when the %s blocks the %s', (blockerRole, blockedRole) => {
  const createBlock = (users) => blockUser(users[blockerRole], users[blockedRole]);

  it('refuses a message and stores nothing', async () => {
    const chat = await createTestChat();
    await createBlock(chat);

    const response = await chat.student.sendMessage('Hello');

    expect(response.code).toBe('blocked');
    expect(await chat.teacher.listMessages()).toEqual([]);
  });

  it('sets canSendMessage to false in the existing conversation', async () => {
    const chat = await createTestChat();
    await createBlock(chat);

    const response = await openConversation(chat.student, chat.teacher);

    expect(response.body.canSendMessage).toBe(false);
  });

  it('refuses a new conversation, even with a shared booking', async () => {
    const { student, teacher } = await createBookedClass();
    await createBlock({ student, teacher });

    const response = await openConversation(student, teacher);

    expect([response.status, response.body.code]).toEqual([403, 'blocked']);
  });

  it('refuses a booking and takes no seat', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
    const yogaClass = await createTestClass(teacher);
    await createBlock({ student, teacher });

    const response = await postBooking(student, yogaClass);

    expect([response.status, response.body.code]).toEqual([403, 'blocked']);
    expect(await fetchClass(student, yogaClass)).toMatchObject({
      enrolledCount: 0,
      bookingRefusal: 'blocked',
    });
  });

  it('skips the student in an announcement', async () => {
    const { student, teacher, yogaClass } = await createBookedClass();
    await createBlock({ student, teacher });

    await teacher.api
      .post(`/classes/${yogaClass.id}/announcements`)
      .send({ tempId: 'temp-1', body: 'Hello' })
      .expect(201);

    expect((await student.api.get('/me/conversations')).body.items).toEqual([]);
  });

  it("passes the student's waitlist offer to the next entry", async () => {
    const { teacher, yogaClass, holder, nextStudent } = await createOfferedSeat();

    await createBlock({ student: holder, teacher });

    expect(await listOfferHolderIds(yogaClass)).toEqual([nextStudent.id]);
  });

  it('refuses a waitlist entry', async () => {
    const [{ teacher, yogaClass }, student] = await Promise.all([
      createFullClass(),
      createTestStudent(),
    ]);
    await createBlock({ student, teacher });

    expect((await postWaitlistEntry(student, yogaClass)).body.code).toBe('blocked');
  });

  it('deletes an existing follow', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
    await student.api.put(`/teachers/${teacher.id}/follow`).expect(204);

    await createBlock({ student, teacher });

    expect((await student.api.get(`/teachers/${teacher.id}`)).body.isFollowed).toBe(false);
  });

  it('refuses a new follow', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
    await createBlock({ student, teacher });

    expect((await student.api.put(`/teachers/${teacher.id}/follow`)).body.code).toBe('blocked');
  });

  it('keeps an existing booking', async () => {
    const { student, teacher, booking } = await createBookedClass();

    await createBlock({ student, teacher });

    expect((await fetchBooking(student, booking)).status).toBe('confirmed');
  });
});

describe('/users/{userId}/block', () => {
  it('allows messages again after DELETE', async () => {
    const { student, teacher } = await createTestChat();
    await blockUser(student, teacher);

    await unblockUser(student, teacher);

    expect(await teacher.sendMessage('Hello')).toHaveProperty('id');
  });

  it("keeps the other user's block after DELETE", async () => {
    const { student, teacher } = await createTestChat();
    await blockUser(student, teacher);

    await unblockUser(teacher, student);

    expect((await teacher.sendMessage('Hello')).code).toBe('blocked');
  });

  it('reports isBlocked to the blocker only', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);

    await blockUser(student, teacher);

    expect((await student.api.get(`/users/${teacher.id}/block`)).body.isBlocked).toBe(true);
    expect((await teacher.api.get(`/users/${student.id}/block`)).body.isBlocked).toBe(false);
  });

  it('stores one block when PUT is repeated', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);

    await Promise.all([blockUser(student, teacher), blockUser(student, teacher)]);

    expect((await student.api.get('/me/blocks')).body.items).toHaveLength(1);
  });

  it("returns 404 for the caller's own id", async () => {
    const student = await createTestStudent();

    expect((await student.api.put(`/users/${student.id}/block`)).status).toBe(404);
  });
});

describe('GET /me/blocks', () => {
  it('omits a user who has deleted the account', async () => {
    const [teacher, student] = await Promise.all([createTestTeacher(), createTestStudent()]);
    await blockUser(teacher, student);

    await student.api.delete('/me').expect(204);

    expect((await teacher.api.get('/me/blocks')).body.items).toEqual([]);
  });

  it('pages from the latest block', async () => {
    const teacher = await createTestTeacher();
    for (const displayName of ['First', 'Second']) {
      await blockUser(teacher, await createTestStudent({ displayName }));
      advanceTime({ minutes: 1 });
    }

    const { body: firstPage } = await teacher.api.get('/me/blocks?limit=1');
    const { body: secondPage } = await teacher.api.get(`/me/blocks?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ displayName: 'Second' }]);
    expect(secondPage.items).toMatchObject([{ displayName: 'First' }]);
  });
});
