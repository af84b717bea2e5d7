import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { assertDatabaseReachable } from '../database/pool.js';
import { createAdapterPool } from './adapter-pool.js';
import type { SocketServer } from './socket-event.js';

const MAX_FRAME_BYTES = 100_000;
/** The adapter's default of 8,000 admits a payload that NOTIFY rejects. */
const MAX_NOTIFY_PAYLOAD_BYTES = 7000;
/** The adapter listens again 1 to 3 seconds after losing its connection. */
const ADAPTER_RECOVERY_MS = 4000;

interface RunningSocketServer {
  socketServer: SocketServer;
  /** Closes every socket and `httpServer`. Events can be emitted until `pendingWork` resolves. */
  stopSocketServer: (pendingWork: Promise<unknown>) => Promise<void>;
}

/** The caller attaches `socketServer` to `httpServer` once that has its request listener. */
export async function startSocketServer(
  httpServer: HttpServer,
  databaseUrl: string,
  logger: Logger,
): Promise<RunningSocketServer> {
  const webSocketStreams = new Set<Duplex>();
  httpServer.on('upgrade', (_request, stream) => {
    webSocketStreams.add(stream);
    stream.once('close', () => webSocketStreams.delete(stream));
  });
  // A closing handshake would wait 30 seconds for a phone that has lost its network.
  const destroyWebSockets = (): void => {
    for (const stream of webSocketStreams) stream.destroy();
  };

  // Events of other processes are lost until the adapter recovers. Clients refetch on reconnecting.
  const adapterPool = createAdapterPool(databaseUrl, logger, () => {
    setTimeout(destroyWebSockets, ADAPTER_RECOVERY_MS).unref();
  });
  // With an idle connection in the pool, the adapter listens before the first client can connect.
  await assertDatabaseReachable(adapterPool);

  const socketServer: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler: (error) => {
        logger.error({ err: error }, 'socket adapter error');
      },
    }),
  });

  return {
    socketServer,
    async stopSocketServer(pendingWork) {
      destroyWebSockets();
      await socketServer.close();
      await pendingWork;
      await adapterPool.end();
    },
  };
}
