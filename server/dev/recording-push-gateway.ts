import type { DeviceToken, NotificationType } from '../src/notifications/notification-schemas.js';
import type { PushGateway } from '../src/notifications/push-gateway.js';

interface RecordingPushGateway extends PushGateway {
  registeredTokens: DeviceToken[];
  sentPushes: { userId: string; type: NotificationType; refId: string }[];
}

/** Records each call in memory and delivers nothing. */
export function createRecordingPushGateway(): RecordingPushGateway {
  const gateway: RecordingPushGateway = {
    registeredTokens: [],
    sentPushes: [],
    register(token, platform) {
      gateway.registeredTokens.push({ token, platform });
      return Promise.resolve();
    },
    send(userId, type, refId) {
      gateway.sentPushes.push({ userId, type, refId });
      return Promise.resolve();
    },
  };
  return gateway;
}
