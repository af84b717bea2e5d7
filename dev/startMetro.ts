import { spawn } from 'node:child_process';

// Expo's declarations type every variable as `any`.
const environment: Partial<Record<string, string>> = process.env;
const port = environment.RCT_METRO_PORT ?? '8081';
const apiPort = environment.PORT ?? '3000';
const isLoopbackOnly = environment.HOST === undefined;

console.log(`Preview: http://localhost:${port}/preview.html`);

const metro = spawn(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'start',
    '--port',
    port,
    isLoopbackOnly ? '--localhost' : '--lan',
  ],
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: environment.PUBLIC_URL ?? `http://127.0.0.1:${apiPort}`,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Skips the download of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
    },
  },
);
metro.on('exit', (exitCode) => process.exit(exitCode));
process.on('SIGTERM', () => metro.kill());
