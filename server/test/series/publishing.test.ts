import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestClass, createTestDraft, fetchClass } from '../support/class-factories.js';
import { runJobsAfter } from '../support/jobs.js';
import { cancelClass } from '../support/requests.js';
import { createTestTeacher } from '../support/user-factories.js';
import {
  createTestSeries,
  fetchSeriesClasses,
  postSeries,
  SATURDAY_SERIES,
} from './series-factories.js';

afterEach(() => vi.unstubAllEnvs());

async function fetchPreview(query) {
  const teacher = await createTestTeacher();
  const start = { startsAt: '2027-06-12T07:00:00Z', timeZone: 'Europe/Lisbon' };
  const request = teacher.api.get('/series/preview');
  return (await request.query({ ...start, ...SATURDAY_SERIES, ...query })).body;
}

describe('GET /series/preview', () => {
  it('counts alternate weeks from the Monday before the start', async () => {
    const { items } = await fetchPreview({ weekdays: [2, 6], intervalWeeks: 2 });

    expect(items.map(({ date }) => date)).toEqual(['2027-06-12', '2027-06-22', '2027-06-26']);
  });

  it("reads weekdays in the class's time zone", async () => {
    const { items } = await fetchPreview({
      startsAt: '2027-06-11T23:00:00Z',
      timeZone: 'Asia/Makassar',
    });

    expect(items[1]).toEqual({ date: '2027-06-19', startsAt: '2027-06-18T23:00:00.000Z' });
  });

  it.each([
    ['no startsAt for a skipped time', '2027-03-21T01:30:00Z', '2027-03-28', null],
    [
      'the first occurrence of a repeated time',
      '2027-10-24T00:30:00Z',
      '2027-10-31',
      '2027-10-31T00:30:00.000Z',
    ],
  ])('returns %s', async (_case, startsAt, endDate, expectedStart) => {
    const { items } = await fetchPreview({
      startsAt,
      timeZone: 'Europe/Berlin',
      weekdays: [7],
      endDate,
    });

    expect(items.at(-1)).toEqual({ date: endDate, startsAt: expectedStart });
  });

  it('accepts an endDate exactly 26 weeks after the start', async () => {
    expect((await fetchPreview({ endDate: '2027-12-11' })).items).toHaveLength(27);
  });
});

describe('POST /classes/{classId}/series', () => {
  it.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps 18:30 in Berlin across the clock change when the server zone is %s',
    async (serverTimeZone) => {
      vi.stubEnv('TZ', serverTimeZone);
      vi.setSystemTime('2027-03-01T09:00:00Z');

      const { classes } = await createTestSeries(
        { startsAt: '2027-03-23T18:30:00+01:00', timeZone: 'Europe/Berlin' },
        { weekdays: [2], endDate: '2027-03-30' },
      );

      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverTimeZone);
      expect(classes.map(({ startsAt }) => startsAt)).toEqual([
        '2027-03-23T17:30:00.000Z',
        '2027-03-30T16:30:00.000Z',
      ]);
    },
  );

  it('creates no class on an excluded date, the first one included', async () => {
    const { classes } = await createTestSeries({}, { excludedDates: ['2027-06-12', '2027-06-26'] });

    expect(classes.map(({ startsAt }) => startsAt)).toEqual([
      '2027-06-19T07:00:00.000Z',
      '2027-07-03T07:00:00.000Z',
    ]);
  });

  it("gives each occurrence the draft's fields and the seriesId", async () => {
    const fields = { level: 'beginner', whatToBring: 'A mat', priceMinor: 1800 };
    const { teacher, seriesId, classes } = await createTestSeries(fields);

    expect(await fetchClass(teacher, classes[3])).toMatchObject({ ...fields, seriesId });
  });

  it('completes a later occurrence when it ends', async () => {
    const { teacher, classes } = await createTestSeries();

    await runJobsAfter({ days: 12 });

    expect((await fetchClass(teacher, classes[1])).status).toBe('completed');
  });

  it('publishes once when the request is sent twice concurrently', async () => {
    const teacher = await createTestTeacher();
    const draft = await createTestDraft(teacher);

    await Promise.all([
      postSeries(teacher, draft).expect(201),
      postSeries(teacher, draft).expect(201),
    ]);

    expect((await teacher.api.get('/me/class-counts')).body.published).toBe(4);
  });

  it('leaves only the draft when a publishing rule fails', async () => {
    const teacher = await createTestTeacher();
    const draft = await createTestDraft(teacher, { lat: null, lng: null });

    const { body } = await postSeries(teacher, draft);

    expect(body.fieldErrors).toEqual({ lat: 'location_required' });
    expect((await teacher.api.get('/me/class-counts')).body).toMatchObject({
      draft: 1,
      published: 0,
    });
  });

  it.each([
    [{ endDate: 'series_too_long' }, { endDate: '2027-12-12' }],
    [{ endDate: 'series_empty' }, { endDate: '2027-06-01' }],
    [{ endDate: 'invalid' }, { endDate: '2027-06-31' }],
    [{ weekdays: 'required' }, { weekdays: [] }],
    [{ intervalWeeks: 'too_large' }, { intervalWeeks: 3 }],
  ])('returns the field error %j for %j', async (expectedErrors, seriesFields) => {
    const teacher = await createTestTeacher();

    const { body } = await postSeries(teacher, await createTestDraft(teacher), seriesFields);

    expect(body.fieldErrors).toEqual(expectedErrors);
  });

  it('returns class_not_draft for a published single class', async () => {
    const teacher = await createTestTeacher();

    const { body } = await postSeries(teacher, await createTestClass(teacher));

    expect(body.code).toBe('class_not_draft');
  });
});

describe('GET /series/{seriesId}/classes', () => {
  it('omits started and cancelled classes', async () => {
    const { teacher, seriesId, classes } = await createTestSeries();
    await cancelClass(teacher, classes[2]);
    vi.setSystemTime(classes[0].startsAt);

    expect(await fetchSeriesClasses(teacher, seriesId)).toEqual([classes[1], classes[3]]);
  });
});
