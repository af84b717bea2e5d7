import { clickButton, fillField, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { getServerUrl } from '../support/testServer';

test('the privacy and account deletion pages', async ({ page }) => {
  await page.goto(`${getServerUrl()}/privacy`);
  await captureScreen(page, 'page-privacy', 'What we keep, and why', 1500);
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await fillField(page, 'Email', 'maya@example.com');
  await captureScreen(page, 'page-deletion', 'Send code');
  await clickButton(page, 'Send code');
  await fillField(page, 'Code', '12345');
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'page-deletion-code', 'Code invalid or expired');
});
