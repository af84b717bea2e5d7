import { clickButton, clickControl, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { signInToDemo } from '../support/factories';

test("the demo student's hub, profile and settings", async ({ page }) => {
  await openApp(page, await signInToDemo('maya@example.com'));
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'hub-student', 'Next up');
  await clickControl(page, 'tab', 'Past');
  await captureScreen(page, 'hub-student-past', 'attended');

  await clickControl(page, 'tab', 'Profile');
  await clickButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile', 'Display name');
  await clickButton(page, 'Close');
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings', 'Reminders', 1200);
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'sign-out', 'Sign out?');
  await clickButton(page, 'Stay signed in');
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'delete-account', 'will be cancelled');
});

test("the demo teacher's hub", async ({ page }) => {
  await openApp(page, await signInToDemo('ines@example.com'));
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'hub-teacher', 'Payouts are ready');
});

test('a link to a class that does not exist', async ({ page }) => {
  await openApp(page, await signInToDemo('maya@example.com'), `classes/${crypto.randomUUID()}`);
  await captureScreen(page, 'class-detail-missing', 'This is no longer available.');
});
