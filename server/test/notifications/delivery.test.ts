import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/database/queries.js';
import { enqueueJobs } from '../../src/jobs/job.js';
import { createNotifications } from '../../src/notifications/create-notifications.js';
import { sendUserEmailJob } from '../../src/notifications/notification-jobs.js';
import { advanceTime, server } from '../support/test-server.js';
import { createTestStudent } from '../support/user-factories.js';
import { insertBookedClass } from './notification-factories.js';

describe('createNotifications', () => {
  it('stores several notifications and their outbox rows with one query', async () => {
    const { teacher, references } = await insertBookedClass();
    const querySpy = vi.spyOn(server.pool, 'query');

    await createNotifications(server.pool, [
      { ...references, type: 'class_cancelled' },
      { ...references, type: 'refund_required', userId: teacher.id },
    ]);

    expect(querySpy).toHaveBeenCalledOnce();
    await server.runDueJobs();
    expect(server.sentPushes).toHaveLength(2);
  });

  it('sends no push when the transaction rolls back', async () => {
    const { references } = await insertBookedClass();

    const result = runInTransaction(server.pool, async (transaction) => {
      await createNotifications(transaction, [{ type: 'payment_failed', ...references }]);
      throw new Error('rollback');
    });
    await expect(result).rejects.toThrow('rollback');
    await server.runDueJobs();

    expect(server.sentPushes).toEqual([]);
  });
});

describe('push delivery', () => {
  it('sends the user, the type and the refId to the gateway', async () => {
    const { student, bookingId, notifyStudent } = await insertBookedClass();
    await notifyStudent();

    await server.runDueJobs();

    expect(server.sentPushes).toEqual([
      { userId: student.id, type: 'payment_received', refId: bookingId },
    ]);
  });

  it('retries only the push that the gateway failed', async () => {
    const { references } = await insertBookedClass();
    await createNotifications(server.pool, [
      { type: 'payment_failed', ...references },
      { type: 'payment_received', ...references },
    ]);
    const sendPush = server.context.pushGateway.send;
    vi.spyOn(server.context.pushGateway, 'send')
      .mockImplementationOnce(sendPush)
      .mockRejectedValueOnce(new Error('timeout'));

    await server.runDueJobs();
    advanceTime({ minutes: 1 });
    await server.runDueJobs();

    const sentTypes = server.sentPushes.map(({ type }) => type);
    expect(sentTypes.toSorted()).toEqual(['payment_failed', 'payment_received']);
  });

  it('lists a notification of a muted category without pushing it', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    await student.api.patch('/me/notification-settings').send({ payments: false });
    await notifyStudent();

    await server.runDueJobs();

    expect(server.sentPushes).toEqual([]);
    expect((await student.api.get('/me/notifications')).body.items).toHaveLength(1);
  });

  it('pushes a notification when only another category is muted', async () => {
    const { student, notifyStudent } = await insertBookedClass();
    await student.api.patch('/me/notification-settings').send({ reminders: false });
    await notifyStudent();

    await server.runDueJobs();

    expect(server.sentPushes).toHaveLength(1);
  });
});

describe('sendUserEmail job', () => {
  const content = { subject: 'Class cancelled', text: 'Storm warning' };

  it("emails the user's address", async () => {
    const student = await createTestStudent();
    await enqueueJobs(server.pool, sendUserEmailJob, [{ userId: student.id, ...content }]);

    await server.runDueJobs();

    expect(server.sentEmails).toEqual([{ to: student.email, ...content }]);
  });

  it('sends nothing when the account was deleted after the job was enqueued', async () => {
    const student = await createTestStudent();
    await enqueueJobs(server.pool, sendUserEmailJob, [{ userId: student.id, ...content }]);
    await student.api.delete('/me').expect(204);

    await server.runDueJobs();

    expect(server.sentEmails).toEqual([]);
  });
});
