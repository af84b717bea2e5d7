import { describe, expect, it, vi } from 'vitest';
import { createTestSeries, patchFollowingClasses } from '../series/series-factories.js';
import { createTestBooking, fetchNotifications } from '../support/booking-factories.js';
import { fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { createPendingBooking } from '../support/payment-factories.js';
import { cancelBooking, patchClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';
import {
  addWaitingStudents,
  buildSeatCounts,
  countSeats,
  createFullClass,
  createOfferedSeat,
  deleteWaitlistEntry,
  listOfferHolderIds,
} from './waitlist-factories.js';

const fetchStatus = async (user, yogaClass) => (await fetchClass(user, yogaClass)).myWaitlistStatus;

describe('a freed seat', () => {
  it('is offered to only the first of two students when a booking is cancelled two days before', async () => {
    const { yogaClass, bookings, waitingStudents } = await createFullClass({ capacity: 2 });
    vi.setSystemTime('2027-06-10T07:00:00Z');

    await cancelBooking(bookings[0].student, bookings[0]).expect(200);

    expect(await listOfferHolderIds(yogaClass)).toEqual([waitingStudents[0].id]);
    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount: 1, offeredCount: 1 }),
    );
  });

  it('is offered when a pending booking expires', async () => {
    const { yogaClass } = await createPendingBooking('card', { capacity: 1 });
    const [student] = await addWaitingStudents(yogaClass, 1);

    await runJobsAfter({ minutes: 15 });

    expect(await listOfferHolderIds(yogaClass)).toEqual([student.id]);
  });

  it('is offered when the teacher removes a student', async () => {
    const { teacher, yogaClass, bookings, waitingStudents } = await createFullClass();

    await teacher.api.post(`/bookings/${bookings[0].id}/remove`).send({ reason: 'Injury' });

    expect(await listOfferHolderIds(yogaClass)).toEqual([waitingStudents[0].id]);
  });

  it('is offered when a booked student deletes the account', async () => {
    const { yogaClass, bookings, waitingStudents } = await createFullClass();

    await bookings[0].student.api.delete('/me').expect(204);

    expect(await listOfferHolderIds(yogaClass)).toEqual([waitingStudents[0].id]);
  });

  it('is offered for each seat that a higher capacity adds', async () => {
    const { teacher, yogaClass, waitingStudents } = await createFullClass({ waitingCount: 3 });

    await patchClass(teacher, yogaClass, { capacity: 3 }).expect(200);

    const expectedIds = [waitingStudents[0].id, waitingStudents[1].id];
    expect(await listOfferHolderIds(yogaClass)).toEqual(expectedIds);
  });

  it('is offered when a series edit raises the capacity of a later class', async () => {
    const { teacher, classes } = await createTestSeries({ capacity: 1 });
    await createTestBooking(await createTestStudent(), classes[2]);
    const [student] = await addWaitingStudents(classes[2], 2);

    await patchFollowingClasses(teacher, classes[0], { capacity: 2 }).expect(200);

    expect(await listOfferHolderIds(classes[2])).toEqual([student.id]);
  });
});

describe('an offer', () => {
  it.each([
    ['exactly 12 hours', '2027-06-11T19:00:00Z', '2027-06-11T21:00:00.000Z'],
    ['under 12 hours', '2027-06-11T19:01:00Z', '2027-06-11T19:16:00.000Z'],
    ['5 minutes', '2027-06-12T06:55:00Z', '2027-06-12T07:00:00.000Z'],
  ])('made %s before the start, at %s, expires at %s', async (_lead, now, expectedExpiry) => {
    const { teacher, yogaClass, waitingStudents } = await createFullClass();
    vi.setSystemTime(now);

    await patchClass(teacher, yogaClass, { capacity: 2 }).expect(200);

    expect((await fetchStatus(waitingStudents[0], yogaClass)).offerExpiresAt).toBe(expectedExpiry);
  });

  it('expires at the start of a class that is moved before its expiry', async () => {
    const { teacher, yogaClass, holder } = await createOfferedSeat();
    const startsAt = '2027-06-08T09:00:00.000Z';

    await patchClass(teacher, yogaClass, { startsAt }).expect(200);

    expect((await fetchStatus(holder, yogaClass)).offerExpiresAt).toBe(startsAt);
  });

  it('sends one push and one email, even after a later edit', async () => {
    const { teacher, yogaClass, holder } = await createOfferedSeat();

    await patchClass(teacher, yogaClass, { description: 'Bring a mat.' }).expect(200);
    await server.runDueJobs();

    expect(server.sentPushes.filter(({ type }) => type === 'waitlist_offer')).toEqual([
      { userId: holder.id, type: 'waitlist_offer', refId: yogaClass.id },
    ]);
    expect(server.sentEmails).toMatchObject([
      { to: holder.email, text: expect.stringContaining('until 11:41') },
    ]);
  });

  it('passes to the next student when it expires', async () => {
    const { yogaClass, holder, nextStudent } = await createOfferedSeat();

    await runJobsAfter({ hours: 2 });

    expect(await listOfferHolderIds(yogaClass)).toEqual([nextStudent.id]);
    expect(await fetchStatus(holder, yogaClass)).toBeNull();
  });

  it('frees the seat for anyone when the last one expires', async () => {
    const { yogaClass, holder } = await createOfferedSeat();

    await runJobsAfter({ hours: 2 });
    await runJobsAfter({ hours: 2 });

    expect((await fetchClass(holder, yogaClass)).canBook).toBe(true);
  });

  it('passes to the next student when its holder leaves the waitlist', async () => {
    const { yogaClass, holder, nextStudent } = await createOfferedSeat();

    await deleteWaitlistEntry(holder, yogaClass).expect(204);

    expect(await listOfferHolderIds(yogaClass)).toEqual([nextStudent.id]);
  });

  it('passes to the next student when its holder deletes the account', async () => {
    const { yogaClass, holder, nextStudent } = await createOfferedSeat();

    await holder.api.delete('/me').expect(204);

    expect(await listOfferHolderIds(yogaClass)).toEqual([nextStudent.id]);
  });
});

describe('lowering the capacity', () => {
  async function withdrawSecondOffer() {
    const offeredSeat = await createOfferedSeat();
    await patchClass(offeredSeat.teacher, offeredSeat.yogaClass, { capacity: 2 }).expect(200);
    await patchClass(offeredSeat.teacher, offeredSeat.yogaClass, { capacity: 1 }).expect(200);
    return offeredSeat;
  }

  it('withdraws the newest offer, whose student gets position 1', async () => {
    const { yogaClass, holder, nextStudent } = await withdrawSecondOffer();

    expect(await listOfferHolderIds(yogaClass)).toEqual([holder.id]);
    expect((await fetchStatus(nextStudent, yogaClass)).position).toBe(1);
  });

  it('notifies the student whose offer is withdrawn', async () => {
    const { nextStudent } = await withdrawSecondOffer();

    expect(await fetchNotifications(nextStudent, 'waitlist_changed')).toMatchObject([
      { details: { waitlistChange: 'offer_withdrawn' } },
    ]);
  });
});
