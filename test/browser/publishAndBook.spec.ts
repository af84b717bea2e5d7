import { expect } from '@playwright/test';
import {
  clickButton,
  clickControl,
  fillField,
  getVisibleText,
  openApp,
  test,
} from '../support/browserFixtures';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { readSignInCode } from '../support/testServer';

test('a new student signs in, books a cash class and sees it in My Yoga Space', async ({
  page,
}) => {
  await createTestClass({ priceMinor: 1600 });
  await openApp(page);

  await fillField(page, 'Email', 'maya@example.com');
  await clickButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, 'Six-digit code', await readSignInCode('maya@example.com'));
  await fillField(page, 'Display name', 'Maya Okafor');
  await clickButton(page, 'Save and continue');
  await clickButton(page, /Golden Hour Hatha/);
  await clickButton(page, 'Book');
  await clickButton(page, 'Confirm booking');
  await clickButton(page, 'View my bookings');

  await expect(page.getByRole('button', { name: /Next up.*Golden Hour Hatha/ })).toBeVisible();
  await expect(getVisibleText(page, 'pay at class')).toBeVisible();
});

test('a teacher publishes a class with a cover photo and a geocoded address', async ({ page }) => {
  await openApp(page, await createTestTeacher());
  await clickControl(page, 'tab', 'My Space');
  await clickButton(page, 'Create Class');

  const photo = { name: 'cover.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(photo));
  await clickButton(page, 'Library');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await fillField(page, 'Title', 'Seaside Morning Vinyasa');
  await clickButton(page, 'Vinyasa');
  await fillField(page, 'Address', 'Passeig Marítim 80, Barcelona');
  await clickButton(page, /^Barcelona.*Spain/);
  await fillField(page, 'Price', '18,50');
  await clickButton(page, 'Publish');

  await expect(page.getByText('Class published')).toBeVisible();
  const student = await createTestStudent();
  expect((await student.api.get('/classes')).items).toMatchObject([
    {
      city: 'Barcelona',
      timeZone: 'Europe/Madrid',
      priceMinor: 1850,
      coverPhotoUrl: expect.any(String),
    },
  ]);
});
