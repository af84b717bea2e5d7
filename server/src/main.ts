import { runCommand } from './commands/run-command.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { createLoggingPushGateway } from './notifications/push-gateway.js';
import { createPaymentProviders } from './payments/payment-config.js';
import { runService } from './run-service.js';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await runService({
    databaseUrl: config.DATABASE_URL,
    databasePoolSize: config.DATABASE_POOL_SIZE,
    host: config.HOST,
    port: config.PORT,
    publicUrl: config.PUBLIC_URL,
    trustedProxyCount: config.TRUST_PROXY,
    logger,
    adapters: {
      paymentProviders: createPaymentProviders(process.env),
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      pushGateway: createLoggingPushGateway(logger),
    },
  });
});
