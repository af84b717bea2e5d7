import { createContext, use } from 'react';
import type { DeviceAdapters } from '../types/deviceAdapters';

/** What an entry point passes to `<App>`. */
export interface AppEnvironment {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  adapters: DeviceAdapters;
}

export const EnvironmentContext = createContext<AppEnvironment | null>(null);

export function useEnvironment(): AppEnvironment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment was called outside <App>');
  return environment;
}

export function useAdapters(): DeviceAdapters {
  return useEnvironment().adapters;
}
