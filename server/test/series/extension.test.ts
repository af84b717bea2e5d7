import { describe, expect, it } from 'vitest';
import { createTestBooking } from '../support/booking-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { createTestStudent } from '../support/user-factories.js';
import {
  cancelFollowingClasses,
  createTestSeries,
  fetchSeriesClasses,
  fetchSeriesValues,
  patchFollowingClasses,
} from './series-factories.js';

function postExtension({ teacher, seriesId }, endDate, excludedDates = []) {
  return teacher.api.post(`/series/${seriesId}/extension`).send({ endDate, excludedDates });
}

async function fetchPreviewStarts({ teacher, seriesId }, endDate) {
  const { body } = await teacher.api.get(`/series/${seriesId}/extension`).query({ endDate });
  return body.items.map(({ startsAt }) => startsAt);
}

describe('GET /series/{seriesId}/extension', () => {
  it('continues the alternate weeks of the series', async () => {
    const series = await createTestSeries({}, { intervalWeeks: 2, endDate: '2027-06-27' });

    expect(await fetchPreviewStarts(series, '2027-07-18')).toEqual(['2027-07-10T07:00:00.000Z']);
  });

  it.each([
    ['later', '2027-06-28T17:00:00Z', '2027-07-12T17:00:00.000Z'],
    ['earlier', '2027-06-20T17:00:00Z', '2027-07-04T17:00:00.000Z'],
  ])('follows a series that was moved to a %s week', async (_case, startsAt, expectedStart) => {
    const series = await createTestSeries({}, { intervalWeeks: 2, endDate: '2027-06-27' });
    await patchFollowingClasses(series.teacher, series.classes[1], { startsAt });

    expect(await fetchPreviewStarts(series, '2027-07-17')).toEqual([expectedStart]);
  });

  it('omits a start to which a single class was moved', async () => {
    const series = await createTestSeries();
    const request = series.teacher.api.patch(`/classes/${series.classes[1].id}`);
    await request.send({ startsAt: '2027-07-10T07:00:00Z' });

    expect(await fetchPreviewStarts(series, '2027-07-17')).toEqual(['2027-07-17T07:00:00.000Z']);
  });

  it('offers the dates that were cancelled with "this and following"', async () => {
    const series = await createTestSeries();
    await cancelFollowingClasses(series.teacher, series.classes[3]);

    expect(await fetchPreviewStarts(series, '2027-07-03')).toEqual(['2027-07-03T07:00:00.000Z']);
  });
});

describe('POST /series/{seriesId}/extension', () => {
  it('copies the last class, without its bookings, to each date that is not excluded', async () => {
    const series = await createTestSeries();
    await patchFollowingClasses(series.teacher, series.classes[2], { capacity: 20 });
    await createTestBooking(await createTestStudent(), series.classes[3]);

    await postExtension(series, '2027-07-17', ['2027-07-10']);

    expect((await fetchSeriesClasses(series.teacher, series.seriesId)).slice(4)).toMatchObject([
      { startsAt: '2027-07-17T07:00:00.000Z', capacity: 20, enrolledCount: 0 },
    ]);
  });

  it('adds only future dates to a series that has ended', async () => {
    const series = await createTestSeries();
    await runJobsAfter({ days: 39 });

    await postExtension(series, '2027-07-24');

    expect(await fetchSeriesValues(series.teacher, series.seriesId, 'startsAt')).toEqual([
      '2027-07-24T07:00:00.000Z',
    ]);
  });

  it('adds each date once when the request is sent twice concurrently', async () => {
    const series = await createTestSeries();

    await Promise.all([1, 2].map(() => postExtension(series, '2027-07-10').expect(204)));

    expect(await fetchSeriesClasses(series.teacher, series.seriesId)).toHaveLength(5);
  });

  it('returns class_cancelled when every class is cancelled', async () => {
    const series = await createTestSeries();
    await cancelFollowingClasses(series.teacher, series.classes[0]);

    expect((await postExtension(series, '2027-07-10')).body.code).toBe('class_cancelled');
  });
});
