import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

/** Not Metro's default port, so that these tests can run beside `npm run dev`. */
const previewPort = process.env.TEST_PREVIEW_PORT ?? '8181';
const previewUrl = `http://localhost:${previewPort}`;

function findChromium() {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm start',
    env: { RCT_METRO_PORT: previewPort, CI: '1' },
    // Responds once the bundle is built.
    url: `${previewUrl}/dev/preview.bundle?platform=web&dev=true&hot=false`,
    timeout: 600_000,
    stderr: 'ignore',
  },
});
