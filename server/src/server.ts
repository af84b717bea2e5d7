import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.js';
import { chatSocketHandlers } from './chat/chat-socket-handlers.js';
import { ConfigError } from './config.js';
import type { AppContext, ServiceAdapters } from './context.js';
import { assertDatabaseReachable, createPool } from './database/pool.js';
import { acceptSocketConnections } from './realtime/socket-connections.js';
import { startSocketServer } from './realtime/socket-server.js';

/** Longer than a load balancer's usual 60 seconds, so that it never reuses a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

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

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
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
  httpServer.on('request', createApp(context, options));
  const waitForSocketEvents = acceptSocketConnections(context, chatSocketHandlers);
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
