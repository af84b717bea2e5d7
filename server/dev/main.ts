import { runCommand } from '../src/commands/run-command.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { createPaymentProviders } from '../src/payments/payment-config.js';
import { runService } from '../src/run-service.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { insertDemoData } from './demo-data/insert-demo-data.js';
import { readDevConfig } from './dev-config.js';
import { loggingMailer } from './logging-mailer.js';
import { previewCors } from './preview-cors.js';
import { createRecordingPushGateway } from './recording-push-gateway.js';
import { startDevPaymentProvider } from './start-dev-payment-provider.js';

await runCommand(async () => {
  const config = readDevConfig();
  const logger = createLogger('warn');
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const pool = createPool(config.DATABASE_URL, logger);
  await insertDemoData({ pool });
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
