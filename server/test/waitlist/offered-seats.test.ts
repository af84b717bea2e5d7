import { describe, expect, it } from 'vitest';
import { fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { cancelBooking, patchClass, postBooking } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudents } from '../support/user-factories.js';
import {
  buildSeatCounts,
  countSeats,
  createFullClass,
  createOfferedSeat,
  deleteWaitlistEntry,
  listOfferHolderIds,
  postWaitlistEntry,
} from './waitlist-factories.js';

describe('an offered seat', () => {
  it('is free in the class details of its holder only', async () => {
    const { yogaClass, holder, nextStudent } = await createOfferedSeat();

    expect(await fetchClass(holder, yogaClass)).toMatchObject({ freeSeatCount: 1, canBook: true });
    expect(await fetchClass(nextStudent, yogaClass)).toMatchObject({
      freeSeatCount: 0,
      bookingRefusal: 'class_full',
    });
  });

  it('is free in the search results of its holder only', async () => {
    const { holder, nextStudent } = await createOfferedSeat();

    expect((await holder.api.get('/classes')).body.items[0].freeSeatCount).toBe(1);
    expect((await nextStudent.api.get('/classes')).body.items[0].freeSeatCount).toBe(0);
  });

  it('is consumed when its holder books, even if other seats are free', async () => {
    const { teacher, yogaClass, holder } = await createOfferedSeat();
    await patchClass(teacher, yogaClass, { capacity: 5 }).expect(200);

    await postBooking(holder, yogaClass).expect(201);

    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount: 1, offeredCount: 1 }),
    );
  });

  it('returns class_full to the next waiting student', async () => {
    const { yogaClass, nextStudent } = await createOfferedSeat();

    expect((await postBooking(nextStudent, yogaClass)).body.code).toBe('class_full');
  });

  it('is protected by a constraint from a direct write', async () => {
    await createOfferedSeat();

    await expect(server.pool.query('UPDATE classes SET enrolled_count = 1')).rejects.toMatchObject({
      constraint: 'classes_offered_count_check',
    });
  });
});

describe('concurrent requests', () => {
  it('offer 3 cancelled seats to the first 3 entries while 20 other students book', async () => {
    const { yogaClass, bookings, waitingStudents } = await createFullClass({
      capacity: 3,
      waitingCount: 5,
    });
    const otherStudents = await createTestStudents(20);

    await Promise.all([
      ...bookings.map((booking) => cancelBooking(booking.student, booking).expect(200)),
      ...otherStudents.map((student) => postBooking(student, yogaClass).expect(409)),
    ]);

    const expectedIds = waitingStudents.slice(0, 3).map(({ id }) => id);
    expect(await listOfferHolderIds(yogaClass)).toEqual(expectedIds);
    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount: 0, offeredCount: 3 }),
    );
  });

  it('book only the 2 unreserved seats for 20 students who hold no offer', async () => {
    const { teacher, yogaClass } = await createOfferedSeat();
    await patchClass(teacher, yogaClass, { capacity: 4 }).expect(200);
    const otherStudents = await createTestStudents(20);

    const responses = await Promise.all(
      otherStudents.map((student) => postBooking(student, yogaClass)),
    );

    expect(responses.filter(({ body }) => body.code === 'class_full')).toHaveLength(18);
    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount: 2, offeredCount: 2 }),
    );
  });

  it('assign distinct positions to 8 joining students', async () => {
    const { yogaClass } = await createFullClass({ waitingCount: 0 });
    const students = await createTestStudents(8);

    const responses = await Promise.all(
      students.map((student) => postWaitlistEntry(student, yogaClass)),
    );

    expect(responses.map(({ body }) => body.position).toSorted()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it.each([
    ['expires', () => runJobsAfter({ hours: 2 })],
    ['is declined', deleteWaitlistEntry],
  ])('assign the seat once when its offer is booked as it %s', async (_event, endOffer) => {
    const { yogaClass, holder } = await createOfferedSeat();

    const [response] = await Promise.all([
      postBooking(holder, yogaClass),
      endOffer(holder, yogaClass),
    ]);

    const enrolledCount = response.status === 201 ? 1 : 0;
    expect([201, 409]).toContain(response.status);
    expect(await countSeats(yogaClass)).toEqual(
      buildSeatCounts({ enrolledCount, offeredCount: 1 - enrolledCount }),
    );
  });
});
