import { runCommand } from '../src/commands/run-command.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { createPaymentProviders } from '../src/payments/payment-config.js';
import { runService } from '../src/run-service.js';
import { readDevConfig } from './dev-config.js';
import { loggingMailer } from './logging-mailer.js';
import { previewCors } from './preview-cors.js';
import { createRecordingPushGateway } from './recording-push-gateway.js';
import { startDevPaymentProvider } from './start-dev-payment-provider.js';

await runCommand(async () => {
  const config = readDevConfig();
  const logger = createLogger('warn');
  const pool = createPool(config.DATABASE_URL, logger);
  const paymentProvider = await startDevPaymentProvider(pool, config);
  await pool.end();

  console.log(`API: http://${config.HOST}:${config.PORT}`);
  await runService({
    databaseUrl: config.DATABASE_URL,
    host: config.HOST,
    port: config.PORT,
    publicUrl: config.PUBLIC_URL,
    logger,
    middleware: [previewCors],
    adapters: {
      paymentProviders: createPaymentProviders(paymentProvider.environment),
      mailer: loggingMailer,
      pushGateway: createRecordingPushGateway(),
    },
  }).finally(paymentProvider.stop);
});
