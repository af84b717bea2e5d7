import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer.js';
import type { PushGateway } from './notifications/push-gateway.js';
import type { SocketServer } from './realtime/socket-event.js';
import type { PaymentProviders } from './payments/payment-provider.js';

/** External services. Each entry point passes real adapters or stand-ins. */
export interface ServiceAdapters {
  mailer: Mailer;
  pushGateway: PushGateway;
  paymentProviders: PaymentProviders;
}

/** The dependencies of every route handler and job handler. */
export interface AppContext extends ServiceAdapters {
  pool: Pool;
  /** Its rooms span every server process. */
  socketServer: SocketServer;
  logger: Logger;
  /** The server's origin as a browser reaches it, with no trailing slash. */
  publicUrl: string;
}
