import { test as baseTest, expect, type Page } from '@playwright/test';
import { startServerProcess } from './serverProcess';
import { getServerUrl, runControlAction, TEST_START_TIME } from './testServer';

/** Gives each worker a server and each test an empty database, and fails a test on a page error. */
export const test = baseTest.extend({
  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, runTests) => {
      const { url, stopServer } = await startServerProcess();
      process.env.TEST_SERVER_URLS = url;
      await runTests();
      await stopServer();
    },
    { scope: 'worker', auto: true },
  ],
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runControlAction('reset');
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the preview, signed in as `user` if given. `linkPath` is a link such as `classes/<id>`. */
export async function openApp(page: Page, user?: { token: string }, linkPath?: string) {
  await page.clock.setSystemTime(TEST_START_TIME);
  if (user) {
    await page.addInitScript((token) => localStorage.setItem('preview.token', token), user.token);
  }
  await page.goto(`/phone.html?apiUrl=${getServerUrl()}${linkPath ? `#tadasa://${linkPath}` : ''}`);
}

export function clickControl(page: Page, role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Clicks the last button with `name`, because an open sheet comes last in the document. */
export function clickButton(page: Page, name: string | RegExp) {
  return clickControl(page, 'button', name);
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function sendChatMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await clickButton(page, 'Send');
}

/** Earlier screens and other tabs stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}
