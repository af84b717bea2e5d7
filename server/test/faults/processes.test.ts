import { Agent, fetch } from 'undici';
import { describe, expect, it, vi } from 'vitest';
import { jobHandlers } from '../../src/job-handlers.js';
import { RUNNER_CONCURRENCY } from '../../src/jobs/job-runner.js';
import { fetchClass } from '../support/class-factories.js';
import { repeatConcurrently } from '../support/concurrency.js';
import { cancelClass } from '../support/requests.js';
import { countRows } from '../support/row-factories.js';
import { APPLICATION_NAME_PREFIX, startServerProcess } from '../support/server-process.js';
import { advanceTime, server } from '../support/test-server.js';
import { createTestStudents } from '../support/user-factories.js';
import {
  countRefundedBookings,
  createSoldOutClass,
  createUpcomingClass,
  listCardRefunds,
  waitForValue,
} from './fault-factories.js';

const dispatcher = new Agent({ connections: 32 });

/** Sends the students' requests to the processes in turn. Returns each booking status or error code. */
function bookConcurrently(processes, students, yogaClass) {
  return Promise.all(
    students.map(async ({ token }, index) => {
      const { url } = processes[index % processes.length];
      const response = await fetch(`${url}/classes/${yogaClass.id}/bookings`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ paymentMethod: 'cash' }),
        dispatcher,
      });
      const { status, code } = await response.json();
      return status ?? code;
    }),
  );
}

/** Runs the jobs that are scheduled for every minute, as a process does `minutes` from now. */
async function runMinutelyJobsAfter(minutes: number) {
  advanceTime({ minutes });
  for (const { run } of jobHandlers.filter(({ schedule }) => schedule === '* * * * *')) {
    await run(server.context, {});
  }
  vi.useRealTimers();
}

/** Waits until `countRowsDone` reaches each threshold, then terminates the processes' connections. */
async function terminateConnectionsAt(thresholds: number[], countRowsDone) {
  for (const threshold of thresholds) {
    await vi.waitUntil(async () => (await countRowsDone()) >= threshold, {
      timeout: 40_000,
      interval: 5,
    });
    await server.pool.query(
      `SELECT pg_terminate_backend(pid)
       FROM pg_stat_activity
       WHERE datname = current_database() AND starts_with(application_name, $1)`,
      [APPLICATION_NAME_PREFIX],
    );
  }
}

describe('two server processes', () => {
  it('give 500 seats to exactly 500 of 1,000 students', async () => {
    const { teacher, yogaClass } = await createUpcomingClass(500);
    const [processes, students] = await Promise.all([
      repeatConcurrently(2, () => startServerProcess()),
      createTestStudents(1000),
    ]);

    const results = await bookConcurrently(processes, students, yogaClass);

    expect(results.toSorted()).toEqual([
      ...Array(500).fill('class_full'),
      ...Array(500).fill('confirmed'),
    ]);
    expect(await countRows('bookings')).toBe(500);
    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(500);
  });

  it('refund each payment once within minutes of a SIGKILL during refunds', async () => {
    const [{ teacher, yogaClass }, firstProcess] = await Promise.all([
      createSoldOutClass(30, 'card'),
      startServerProcess(),
    ]);
    // The provider makes the refunds, and the server receives neither a response nor a webhook.
    server.provider.webhooks.isPaused = true;
    server.provider.setFaults(({ method }) => (method === 'POST' ? 'timeout' : undefined));
    await cancelClass(teacher, yogaClass).expect(200);
    await waitForValue(() => listCardRefunds().flat().length, RUNNER_CONCURRENCY);

    await firstProcess.stopProcess('SIGKILL');
    server.provider.setFaults();
    await startServerProcess();
    await runMinutelyJobsAfter(3);

    await waitForValue(countRefundedBookings, 30);
    expect(listCardRefunds()).toEqual(Array(30).fill([1800]));
  });
});

describe('loss of every database connection', () => {
  it('leaves one booking and one notification for each student who retries', async () => {
    const { teacher, yogaClass } = await createUpcomingClass(500);
    const [processes, students] = await Promise.all([
      repeatConcurrently(2, () => startServerProcess()),
      createTestStudents(300),
    ]);

    const [results] = await Promise.all([
      bookConcurrently(processes, students, yogaClass),
      terminateConnectionsAt([30, 60, 90, 120], () => countRows('bookings')),
    ]);
    const failedStudents = students.filter((_student, index) => results[index] !== 'confirmed');
    await bookConcurrently(processes, failedStudents, yogaClass);

    expect(await countRows('bookings')).toBe(300);
    expect((await fetchClass(teacher, yogaClass)).enrolledCount).toBe(300);
    expect(await countRows('notifications')).toBe(300);
  });

  it('refunds each payment once, with no process restarted', async () => {
    const [{ teacher, yogaClass }, processes] = await Promise.all([
      createSoldOutClass(80, 'card'),
      repeatConcurrently(2, () => startServerProcess()),
    ]);
    server.provider.webhooks.isPaused = true;
    await cancelClass(teacher, yogaClass).expect(200);

    await terminateConnectionsAt([1, 10, 20], countRefundedBookings);
    await runMinutelyJobsAfter(3);

    await waitForValue(countRefundedBookings, 80);
    expect(listCardRefunds()).toEqual(Array(80).fill([1800]));
    const exitCodes = await Promise.all(processes.map(({ stopProcess }) => stopProcess('SIGTERM')));
    expect(exitCodes).toEqual([0, 0]);
  });
});
