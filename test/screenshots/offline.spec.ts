import { expect } from '@playwright/test';
import {
  clickButton,
  clickControl,
  getVisibleText,
  openApp,
  test,
} from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestBooking, createTestClass, createTestStudent } from '../support/factories';
import { SEASIDE_CLASS } from '../support/sampleContent';

test('offline', async ({ page, context }) => {
  const student = await createTestStudent();
  await createTestClass(SEASIDE_CLASS);
  await createTestBooking(await createTestClass(), { student });
  await openApp(page, student);
  await clickButton(page, /Seaside Morning Vinyasa/);
  await expect(getVisibleText(page, 'About this class')).toBeVisible();

  await context.setOffline(true);
  await captureScreen(page, 'class-detail-offline', 'Connect to book');
  await clickButton(page, 'Back');
  await captureScreen(page, 'discover-offline', 'Showing classes saved');
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'hub-offline', 'Next up');
});

test('calendar', async ({ page }) => {
  await openApp(
    page,
    await createTestStudent(),
    `classes/${(await createTestClass(SEASIDE_CLASS)).id}`,
  );
  await page.evaluate(() => localStorage.setItem('preview.calendarDenied', 'true'));
  await clickButton(page, 'Add to calendar');
  await captureScreen(page, 'calendar-denied', 'Calendar access is off');

  await page.evaluate(() => localStorage.removeItem('preview.calendarDenied'));
  await page.reload();
  await clickButton(page, 'Add to calendar');
  await captureScreen(page, 'calendar-added', 'In your calendar');
});

test('launch failure and crash recovery', async ({ page }) => {
  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await page.route('**/classes', (route) =>
    route.fulfill({ json: { items: [{}], nextCursor: null } }),
  );
  await openApp(page, await createTestStudent());
  await captureScreen(page, 'launch-failed', 'We couldn’t open Tadasa');

  await clickButton(page, 'Try again');
  await captureScreen(page, 'recovery', 'Something went wrong');
});
