import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { readSignInCode } from '../support/testServer';

test('sign-in and first use', async ({ page }) => {
  await openApp(page);
  await fillField(page, 'Email', 'ines@example.com');
  await captureScreen(page, 'welcome', 'Send code');

  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Send code');
  await captureScreen(page, 'welcome-unreachable', 'We can’t reach Tadasa');

  await clickButton(page, 'Try again');
  await fillField(page, 'Six-digit code', '4829');
  await captureScreen(page, 'code-entry', 'Check your email');
  await fillField(page, 'Six-digit code', '482917');
  await captureScreen(page, 'code-refused', 'Code invalid or expired');

  await fillField(page, 'Six-digit code', await readSignInCode('ines@example.com'));
  await clickButton(page, 'Save and continue');
  await captureScreen(page, 'profile-setup-errors', 'Use at least 2 characters');
  await fillField(page, 'Display name', 'Inés Ferrer');
  await fillField(
    page,
    'Bio',
    'I teach slow, steady vinyasa by the sea. Beginners are always welcome.',
  );
  await fillField(page, 'Home city', 'Barcel');
  await captureScreen(page, 'profile-setup-city', 'Place names from GeoNames');
  await clickButton(page, /^Barcelona.*Spain/);
  await clickControl(page, 'switch', 'I teach');
  await clickButton(page, 'Add style');
  await captureScreen(page, 'profile-setup-style', 'Add a style');
  await clickButton(page, 'Vinyasa');
  await fillField(page, 'Experience in years', '9');
  await clickButton(page, 'Instagram');
  await fillField(page, 'Instagram', 'instagram.com/ines.flows');
  await captureScreen(page, 'profile-setup', 'Payout methods', 1500);

  await clickButton(page, 'Save and continue');
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'hub-teacher-empty', 'No published classes');
  await clickControl(page, 'radio', 'Student');
  await captureScreen(page, 'hub-student-empty', 'No upcoming bookings');
});
