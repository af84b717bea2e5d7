import { describe, expect, it, vi } from 'vitest';
import { fetchNotifications } from '../support/booking-factories.js';
import { createTestClass, fetchClass } from '../support/class-factories.js';
import { cancelClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import {
  buildSeatCounts,
  countSeats,
  createFullClass,
  createOfferedSeat,
  deleteWaitlistEntry,
  postWaitlistEntry,
} from './waitlist-factories.js';

const getWaitlist = (user, { id }) => user.api.get(`/classes/${id}/waitlist`);

describe('POST /classes/{classId}/waitlist', () => {
  it('returns the position after the students who joined earlier', async () => {
    const { yogaClass } = await createFullClass();

    const response = await postWaitlistEntry(await createTestStudent(), yogaClass);

    expect(response.body).toEqual({ position: 3, offerExpiresAt: null });
  });

  it('keeps the position when the request is repeated', async () => {
    const { yogaClass, waitingStudents } = await createFullClass();

    expect((await postWaitlistEntry(waitingStudents[0], yogaClass)).body.position).toBe(1);
  });

  it('returns class_not_full when a seat is free', async () => {
    const yogaClass = await createTestClass(await createTestTeacher());

    const response = await postWaitlistEntry(await createTestStudent(), yogaClass);

    expect(response.body.code).toBe('class_not_full');
  });

  it('returns already_booked for a booked student', async () => {
    const { yogaClass, bookings } = await createFullClass();

    const response = await postWaitlistEntry(bookings[0].student, yogaClass);

    expect(response.body.code).toBe('already_booked');
  });

  it('returns own_class for the teacher', async () => {
    const { teacher, yogaClass } = await createFullClass();

    expect((await postWaitlistEntry(teacher, yogaClass)).body.code).toBe('own_class');
  });

  it('returns class_started from the start time', async () => {
    const { yogaClass } = await createFullClass();
    vi.setSystemTime(yogaClass.startsAt);

    const response = await postWaitlistEntry(await createTestStudent(), yogaClass);

    expect(response.body.code).toBe('class_started');
  });
});

describe('DELETE /classes/{classId}/waitlist', () => {
  it('decrements the position of later students', async () => {
    const { yogaClass, waitingStudents } = await createFullClass();

    await deleteWaitlistEntry(waitingStudents[0], yogaClass).expect(204);

    expect((await fetchClass(waitingStudents[1], yogaClass)).myWaitlistStatus.position).toBe(1);
  });
});

describe('GET /me/waitlist', () => {
  it("lists the caller's entries with their class and position", async () => {
    const { yogaClass, waitingStudents } = await createFullClass();

    const { body } = await waitingStudents[1].api.get('/me/waitlist');

    expect(body.items).toMatchObject([{ position: 2, class: { id: yogaClass.id } }]);
  });
});

describe('GET /classes/{classId}/waitlist', () => {
  it('pages through the students in the order of joining', async () => {
    const { teacher, yogaClass, waitingStudents } = await createFullClass();

    const { body: firstPage } = await getWaitlist(teacher, yogaClass).query({ limit: 1 });
    const { body: secondPage } = await getWaitlist(teacher, yogaClass).query({
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { position: 1, student: { id: waitingStudents[0].id } },
      { position: 2, student: { id: waitingStudents[1].id } },
    ]);
  });

  it('returns 403 for a student', async () => {
    const { yogaClass, waitingStudents } = await createFullClass();

    expect((await getWaitlist(waitingStudents[0], yogaClass)).status).toBe(403);
  });
});

describe('closing a waitlist', () => {
  it('deletes the entries when the class starts', async () => {
    const { teacher, yogaClass } = await createFullClass();

    vi.setSystemTime(yogaClass.startsAt);
    await server.runDueJobs();

    expect((await getWaitlist(teacher, yogaClass)).body.items).toEqual([]);
  });

  it('offers none of the seats that cancelling the class releases', async () => {
    const { teacher, yogaClass, waitingStudents } = await createFullClass();

    await cancelClass(teacher, yogaClass).expect(200);

    expect(await fetchNotifications(waitingStudents[0], 'waitlist_offer')).toEqual([]);
  });

  it('notifies a waiting student once of the cancellation', async () => {
    const { teacher, yogaClass, waitingStudents } = await createFullClass();

    await cancelClass(teacher, yogaClass).expect(200);

    expect(await fetchNotifications(waitingStudents[0], 'waitlist_changed')).toMatchObject([
      { details: { waitlistChange: 'class_cancelled' } },
    ]);
  });

  it('deletes the offers of a cancelled class that has no active booking', async () => {
    const { teacher, yogaClass } = await createOfferedSeat();

    await cancelClass(teacher, yogaClass).expect(200);

    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount: 0, offeredCount: 0 }),
    );
  });
});
