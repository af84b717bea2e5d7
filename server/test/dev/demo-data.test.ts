import { describe, expect, it, vi } from 'vitest';
import { insertDemoData } from '../../dev/demo-data/insert-demo-data.js';
import { createSession } from '../../src/auth/session-service.js';
import { findOrInsertUser } from '../../src/users/user-repository.js';
import { createApiClient, server } from '../support/test-server.js';

async function signInToDemo(email: string) {
  await insertDemoData(server.context);
  const { userId } = await findOrInsertUser(server.pool, email, new Date());
  return createApiClient(await createSession(server.pool, userId));
}

async function queryRows(sql: string) {
  return (await server.pool.query(sql)).rows;
}

describe('insertDemoData', () => {
  it('publishes 82 classes of 12 teachers in 8 cities and 6 currencies', async () => {
    await insertDemoData(server.context);

    const counts = await queryRows(
      `SELECT count(*) AS classes, count(DISTINCT teacher_id) AS teachers,
         count(DISTINCT city) AS cities, count(DISTINCT currency) AS currencies
       FROM classes
       WHERE status = 'published'`,
    );

    expect(counts).toEqual([{ classes: 82, teachers: 12, cities: 8, currencies: 6 }]);
  });

  it('stores the refunded amount of each refunded payment', async () => {
    await insertDemoData(server.context);

    const remainders = await queryRows(
      "SELECT DISTINCT amount_minor - refunded_amount_minor AS remainder FROM payments WHERE status = 'refunded'",
    );

    expect(remainders).toEqual([{ remainder: 0 }]);
  });

  it('adds nothing when it runs again', async () => {
    await insertDemoData(server.context);
    const classCount = await queryRows('SELECT count(*) FROM classes');

    await insertDemoData(server.context);

    expect(await queryRows('SELECT count(*) FROM classes')).toEqual(classCount);
  });

  it('keeps enrolledCount equal to the number of active bookings', async () => {
    await insertDemoData(server.context);

    const mismatches = await queryRows(
      `SELECT title
       FROM classes
       WHERE enrolled_count <> (
         SELECT count(*) FROM bookings WHERE class_id = classes.id AND status <> 'cancelled'
       )`,
    );

    expect(mismatches).toEqual([]);
  });

  it('leaves no push or email due', async () => {
    await insertDemoData(server.context);

    await server.runDueJobs();

    expect([...server.sentPushes, ...server.sentEmails]).toEqual([]);
  });

  it.each(['2027-06-08T08:41:00Z', '2027-06-12T20:00:00Z', '2027-01-10T03:00:00Z'])(
    'gives the demo student an upcoming booking inside the cutoff at %s',
    async (now) => {
      vi.setSystemTime(now);
      const api = await signInToDemo('maya@example.com');

      const [nextBooking] = (await api.get('/me/bookings?period=upcoming')).body.items;

      expect(nextBooking).toMatchObject({ status: 'confirmed', canCancel: false });
    },
  );

  it('gives the demo student five conversations with three unread messages', async () => {
    const api = await signInToDemo('maya@example.com');

    const { body } = await api.get('/me/conversations');

    expect(body.items).toMatchObject([2, 1, 0, 0, 0].map((unreadCount) => ({ unreadCount })));
  });

  it('gives the demo student a waitlist position and an offer', async () => {
    const api = await signInToDemo('maya@example.com');

    const { body } = await api.get('/me/waitlist');

    expect(body.items).toMatchObject([{ position: 2 }, { offerExpiresAt: expect.any(String) }]);
  });

  it('gives the demo teacher a draft, published classes and past classes', async () => {
    const api = await signInToDemo('ines@example.com');

    const { body } = await api.get('/me/class-counts');

    expect(body).toEqual({ draft: 1, published: 5, past: 25 });
  });

  it('gives the demo teacher six months of earnings by card, PayPal and cash', async () => {
    const api = await signInToDemo('ines@example.com');

    const { body } = await api.get('/me/earnings?firstMonth=2027-01&lastMonth=2027-06');

    expect(body.items.map(({ methods }) => methods.length)).toEqual([3, 3, 3, 3, 3, 3]);
  });
});
