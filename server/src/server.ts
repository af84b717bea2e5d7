import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Logger } from 'pino';
import { configureApp, type AppOptions } from './app.js';
import { chatSocketHandlers } from './chat/chat-socket-handlers.js';
import { ConfigError } from './config.js';
import type { AppContext, ServiceAdapters } from './context.js';
import { assertDatabaseReachable, createPool } from './database/pool.js';
import { createExpressServer } from './http/create-express-server.js';
import { subscribeToNotifications } from './notifications/notification-sockets.js';
import { acceptSocketConnections } from './realtime/socket-connections.js';
import { startSocketServer } from './realtime/socket-server.js';

export interface ServerOptions extends AppOptions {
  databaseUrl: string;
  databasePoolSize?: number;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Defaults to the address that the server listens on. */
  publicUrl?: string;
  logger: Logger;
  adapters: ServiceAdapters;
}

export interface RunningServer {
  context: AppContext;
  url: string;
  /** Resolves when requests in progress have finished and every connection is closed. */
  stop: () => Promise<void>;
}

/** Returns the bound port. */
async function listenOnPort(httpServer: Server, host: string, port: number): Promise<number> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigError(`Cannot listen on HOST ${host} and PORT ${port} (${String(error)})`);
  }
  const address = httpServer.address();
  return typeof address === 'object' && address ? address.port : port;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, host, logger, adapters } = options;
  const pool = createPool(databaseUrl, logger, options.databasePoolSize);
  await assertDatabaseReachable(pool);

  const { app, httpServer } = createExpressServer();
  const { socketServer, stopSocketServer } = await startSocketServer(
    httpServer,
    databaseUrl,
    logger,
  );
  const url = `http://${host}:${await listenOnPort(httpServer, host, options.port)}`;
  const context: AppContext = {
    ...adapters,
    pool,
    socketServer,
    logger,
    publicUrl: options.publicUrl ?? url,
  };
  configureApp(app, context, options);
  httpServer.on('request', app);
  const waitForSocketEvents = acceptSocketConnections(context, chatSocketHandlers);
  subscribeToNotifications(context);
  socketServer.attach(httpServer);

  return {
    context,
    url,
    async stop() {
      await stopSocketServer(waitForSocketEvents());
      await pool.end();
    },
  };
}
