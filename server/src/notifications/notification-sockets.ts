import type { AppContext } from '../context.js';
import { getUserRoom } from '../realtime/rooms.js';
import { listNotificationsById } from './notification-repository.js';
import type { NotificationAddress } from './notification-schemas.js';

/** Loads only the notifications of users who have a socket on this process. */
async function emitToLocalSockets(
  { pool, socketServer }: AppContext,
  addresses: NotificationAddress[],
): Promise<void> {
  const { rooms } = socketServer.of('/').adapter;
  const localIds = addresses
    .filter(({ userId }) => rooms.has(getUserRoom(userId)))
    .map(({ id }) => id);
  if (localIds.length === 0) return;
  for (const notification of await listNotificationsById(pool, localIds)) {
    socketServer.local.to(getUserRoom(notification.userId)).emit('notification:new', notification);
  }
}

/** Reaches the sockets of every process with one NOTIFY, where a broadcast needs one for each user. */
export async function emitNotifications(
  context: AppContext,
  notifications: NotificationAddress[],
): Promise<void> {
  const addresses = notifications.map(({ id, userId }) => ({ id, userId }));
  await emitToLocalSockets(context, addresses);
  context.socketServer.serverSideEmit('notifications:created', addresses);
}

/** Receives what `emitNotifications` sends from the other processes. */
export function subscribeToNotifications(context: AppContext): void {
  context.socketServer.on('notifications:created', (addresses) => {
    emitToLocalSockets(context, addresses).catch((error: unknown) => {
      context.logger.error({ err: error }, 'notifications were not emitted');
    });
  });
}
