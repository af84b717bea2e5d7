import { describe, expect, it } from 'vitest';
import { RUNNER_CONCURRENCY } from '../../src/jobs/job-runner.js';
import { cancelClass } from '../support/requests.js';
import { startServerProcess } from '../support/server-process.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { server } from '../support/test-server.js';
import { createSoldOutClass, waitForValue } from './fault-factories.js';

/** More jobs than a runner can start or prefetch. */
const BACKLOG_SIZE = 3 * RUNNER_CONCURRENCY;

/** Each starts a process whose calls to one service never end, and returns the list of those calls. */
const START_BY_SERVICE = {
  async 'the SMTP server'() {
    const hangingCalls = [];
    const SMTP_URL = await startSmtpServer({ onConnect: (session) => hangingCalls.push(session) });
    await startServerProcess({
      SMTP_URL: `${SMTP_URL}?greetingTimeout=600000&socketTimeout=600000`,
    });
    return hangingCalls;
  },
  async Stripe() {
    const hangingCalls = [];
    server.provider.setFaults((request) => {
      if (request.path !== '/v1/refunds') return undefined;
      hangingCalls.push(request);
      return 'timeout';
    });
    await startServerProcess({ STRIPE_TIMEOUT_MS: '600000' });
    return hangingCalls;
  },
};

describe('an external service that hangs', () => {
  it.each(Object.keys(START_BY_SERVICE))(
    'does not delay a PayPal refund that is enqueued behind a backlog for %s',
    async (service) => {
      const [cardClass, paypalClass, hangingCalls] = await Promise.all([
        createSoldOutClass(BACKLOG_SIZE, 'card'),
        createSoldOutClass(1, 'paypal'),
        START_BY_SERVICE[service](),
      ]);
      // A refund's webhook could still be running in this process when the next test starts.
      server.provider.webhooks.isPaused = true;
      await cancelClass(cardClass.teacher, cardClass.yogaClass).expect(200);
      await waitForValue(() => hangingCalls.length, RUNNER_CONCURRENCY);

      await cancelClass(paypalClass.teacher, paypalClass.yogaClass).expect(200);

      await waitForValue(() => server.provider.paypal.orders[0].refundedAmountMinor, 1800);
      expect(hangingCalls).toHaveLength(RUNNER_CONCURRENCY);
    },
  );
});
