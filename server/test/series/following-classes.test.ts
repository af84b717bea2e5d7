import { describe, expect, it } from 'vitest';
import {
  createTestBooking,
  fetchBooking,
  fetchNotifications,
} from '../support/booking-factories.js';
import { buildClassInput, createTestClass, createTestDraft } from '../support/class-factories.js';
import {
  createOnboardedTeacher,
  openTestCheckout,
  submitProviderPage,
} from '../support/payment-factories.js';
import { patchClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import {
  cancelFollowingClasses,
  createTestSeries,
  fetchSeriesClasses,
  fetchSeriesValues,
  patchFollowingClasses,
  postSeries,
} from './series-factories.js';

/** The student has booked the last two of the four classes. */
async function createBookedSeries() {
  const series = await createTestSeries();
  const student = await createTestStudent();
  for (const yogaClass of series.classes.slice(2)) await createTestBooking(student, yogaClass);
  return { ...series, student };
}

describe('PATCH /classes/{classId}/series', () => {
  it('moves the later classes to the new weekday and wall time across a clock change', async () => {
    const { teacher, seriesId, classes } = await createTestSeries(
      { startsAt: '2027-10-16T07:00:00Z' },
      { endDate: '2027-10-30' },
    );

    await patchFollowingClasses(teacher, classes[1], { startsAt: '2027-10-24T10:00:00+01:00' });

    expect(await fetchSeriesValues(teacher, seriesId, 'startsAt')).toEqual([
      '2027-10-16T07:00:00.000Z',
      '2027-10-24T09:00:00.000Z',
      '2027-10-31T10:00:00.000Z',
    ]);
  });

  it("keeps a later class's own values of the fields that the edit leaves unchanged", async () => {
    const { teacher, seriesId, classes } = await createTestSeries();
    const ownFields = { capacity: 30, startsAt: '2027-07-03T09:00:00.000Z' };
    await patchClass(teacher, classes[3], ownFields);

    await patchFollowingClasses(teacher, classes[0], await buildClassInput({ title: 'Sunrise' }));

    const lastClass = (await fetchSeriesClasses(teacher, seriesId))[3];
    expect(lastClass).toMatchObject({ ...ownFields, title: 'Sunrise' });
  });

  it('applies the pin together with an edited address', async () => {
    const { teacher, seriesId, classes } = await createTestSeries();
    await patchClass(teacher, classes[3], { address: 'Porto', lat: 41.15 });

    await patchFollowingClasses(teacher, classes[0], { address: 'Terreiro do Paço' });

    const lastClass = (await fetchSeriesClasses(teacher, seriesId))[3];
    expect(lastClass).toMatchObject({ address: 'Terreiro do Paço', lat: classes[0].lat });
  });

  it('changes no class and returns blockingDate when a later class refuses the edit', async () => {
    const { teacher, seriesId, classes } = await createBookedSeries();

    const { body } = await patchFollowingClasses(teacher, classes[0], { priceMinor: 900 });

    expect(body).toMatchObject({
      fieldErrors: { priceMinor: 'price_locked' },
      blockingDate: '2027-06-26',
    });
    expect(await fetchSeriesValues(teacher, seriesId, 'priceMinor')).toEqual([0, 0, 0, 0]);
  });

  it('returns time_skipped when a clock change skips the new time on a later date', async () => {
    const { teacher, classes } = await createTestSeries(
      { startsAt: '2028-03-19T08:00:00Z' },
      { weekdays: [7], endDate: '2028-03-26' },
    );

    const { body } = await patchFollowingClasses(teacher, classes[0], {
      startsAt: '2028-03-19T01:30:00Z',
    });

    expect(body).toMatchObject({
      fieldErrors: { startsAt: 'time_skipped' },
      blockingDate: '2028-03-26',
    });
  });

  it('creates one notification for a student with two changed classes', async () => {
    const { teacher, student, classes } = await createBookedSeries();

    await patchFollowingClasses(teacher, classes[0], { startsAt: '2027-06-12T08:00:00Z' });

    expect(await fetchNotifications(student, 'class_changed')).toMatchObject([
      { refId: classes[2].id, details: { changes: ['time'], classCount: 2 } },
    ]);
  });

  it('sends one email that lists both changed dates', async () => {
    const { teacher, student, classes } = await createBookedSeries();

    await patchFollowingClasses(teacher, classes[0], { startsAt: '2027-06-12T08:00:00Z' });
    await server.runDueJobs();

    expect(server.sentEmails).toMatchObject([
      { to: student.email, text: expect.stringMatching(/26 June.*3 July/s) },
    ]);
  });

  it('returns 404 for a class with no series', async () => {
    const teacher = await createTestTeacher();

    const response = await patchFollowingClasses(teacher, await createTestClass(teacher), {});

    expect(response.status).toBe(404);
  });
});

describe('POST /classes/{classId}/series/cancel', () => {
  it('keeps only the earlier classes published', async () => {
    const { teacher, seriesId, classes } = await createTestSeries();

    await cancelFollowingClasses(teacher, classes[1]);

    expect(await fetchSeriesValues(teacher, seriesId, 'id')).toEqual([classes[0].id]);
  });

  it('creates one notification for a student with two cancelled classes', async () => {
    const { teacher, student, classes } = await createBookedSeries();

    await cancelFollowingClasses(teacher, classes[1]);

    expect(await fetchNotifications(student, 'class_cancelled')).toMatchObject([
      { refId: classes[2].id, details: { classCount: 2 } },
    ]);
  });

  it('sends one email that lists both cancelled dates', async () => {
    const { teacher, student, classes } = await createBookedSeries();

    await cancelFollowingClasses(teacher, classes[1]);
    await server.runDueJobs();

    expect(server.sentEmails).toMatchObject([
      { to: student.email, text: expect.stringMatching(/26 June.*3 July/s) },
    ]);
  });

  it('refunds a card booking of a later class', async () => {
    const teacher = await createOnboardedTeacher();
    const draft = await createTestDraft(teacher, { priceMinor: 1800, paymentMethods: ['card'] });
    const { seriesId } = (await postSeries(teacher, draft)).body;
    const classes = await fetchSeriesClasses(teacher, seriesId);
    const { student, booking, url } = await openTestCheckout(classes[3], 'card');
    await submitProviderPage(url);

    await cancelFollowingClasses(teacher, classes[0]);
    await server.runDueJobs();

    expect((await fetchBooking(student, booking)).refundedAmountMinor).toBe(1800);
  });
});

describe('GET /classes/{classId}/series', () => {
  it('counts the classes and bookings from the class on', async () => {
    const { teacher, classes } = await createBookedSeries();

    const { body } = await teacher.api.get(`/classes/${classes[1].id}/series`);

    expect(body).toMatchObject({ followingClassCount: 3, followingBookingCount: 2 });
  });
});
