import { runOnce } from 'graphile-worker';
import { createRecordingPushGateway } from '../../dev/recording-push-gateway.js';
import { jobHandlers } from '../../src/job-handlers.js';
import { createRunnerOptions } from '../../src/jobs/job-runner.js';
import { createLogger } from '../../src/logger.js';
import type { Email } from '../../src/mail/mailer.js';
import { enqueueOutboxBatch } from '../../src/notifications/notification-outbox.js';
import { createPaymentProviders } from '../../src/payments/payment-config.js';
import { startServer, type ServerOptions } from '../../src/server.js';
import { startFakeProvider } from '../fake-provider/start-fake-provider.js';
import { clearDatabase } from './test-database.js';

/** The time at which every test starts: Tuesday 8 June 2027, 09:41 in Lisbon. */
export const TEST_START_TIME = new Date('2027-06-08T08:41:00Z');

/** Starts the real server on a free loopback port. Jobs run only through `runDueJobs`. */
export async function startTestServer(databaseUrl: string, options: Partial<ServerOptions> = {}) {
  const sentEmails: Email[] = [];
  const pushGateway = createRecordingPushGateway();
  const { sentPushes, registeredTokens } = pushGateway;
  const provider = await startFakeProvider();
  const server = await startServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    trustedProxyCount: 1,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    adapters: {
      paymentProviders: createPaymentProviders(provider.environment),
      pushGateway,
      mailer: {
        senderAddress: 'hello@tadasa.example',
        async sendEmail(email) {
          sentEmails.push(email);
        },
      },
    },
    ...options,
  });
  provider.webhooks.serverUrl = server.url;

  return {
    ...server,
    databaseUrl,
    pool: server.context.pool,
    provider,
    sentEmails,
    sentPushes,
    registeredTokens,
    async runDueJobs() {
      do {
        await runOnce(createRunnerOptions(server.context, jobHandlers));
      } while ((await enqueueOutboxBatch(server.context.pool)) > 0);
    },
    async resetState() {
      sentEmails.length = 0;
      sentPushes.length = 0;
      registeredTokens.length = 0;
      provider.reset();
      await clearDatabase(server.context.pool);
    },
    async stop() {
      await server.stop();
      await provider.stop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
