import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { insertDemoData } from '../../dev/demo-data/insert-demo-data.js';
import { createBooking } from '../../src/bookings/create-booking.js';
import { findOrInsertUser } from '../../src/users/user-repository.js';
import { updateUser } from '../../src/users/user-service.js';
import { TEST_START_TIME, type TestServer } from '../support/start-test-server.js';

export function createControlRouter(server: TestServer, setSystemTime: (time: Date) => void) {
  const actions = {
    async reset() {
      setSystemTime(TEST_START_TIME);
      await server.resetState();
    },
    'set-time': ({ time }) => setSystemTime(new Date(time)),
    'run-due-jobs': () => server.runDueJobs(),
    'start-provider-outage': () => server.provider.setFaults(() => 'outage'),
    'list-emails': () => server.sentEmails,
    'list-pushes': () => server.sentPushes,
    'list-push-tokens': () => server.registeredTokens,
    'count-sockets': () => server.context.socketServer.sockets.sockets.size,
    /** For more students than the sign-in rate limit allows. */
    async 'book-students'({ classId, displayNames }) {
      for (const displayName of displayNames) {
        const email = `${randomUUID()}@example.com`;
        const { userId } = await findOrInsertUser(server.pool, email, new Date());
        await updateUser(server.pool, userId, { displayName });
        await createBooking(server.context, userId, classId, { paymentMethod: 'cash' });
      }
    },
    'insert-demo-data': () => insertDemoData(server.context),
  };

  return Router().post('/:action', express.json(), async (request, response) => {
    response.json((await actions[request.params.action](request.body)) ?? null);
  });
}
