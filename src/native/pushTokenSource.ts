import type { PushTokenSource } from '../types/deviceAdapters';

/** A token comes from a push vendor's SDK, and no vendor has been chosen. */
export const pushTokenSource: PushTokenSource = {
  getPushToken: () => Promise.resolve(null),
};
