import type { Logger } from 'pino';
import type { DeviceToken, NotificationType } from './notification-schemas.js';

export interface PushGateway {
  register: (token: string, platform: DeviceToken['platform']) => Promise<void>;
  /** A delivery adapter reads the user's current tokens from `device_tokens`. */
  send: (userId: string, type: NotificationType, refId: string) => Promise<void>;
}

/** Production's gateway until a push vendor is chosen. It delivers nothing. */
export function createLoggingPushGateway(logger: Logger): PushGateway {
  return {
    register(_token, platform) {
      logger.info({ platform }, 'device token registered');
      return Promise.resolve();
    },
    send(userId, type, refId) {
      logger.info({ userId, type, refId }, 'push not delivered: no push vendor is configured');
      return Promise.resolve();
    },
  };
}
