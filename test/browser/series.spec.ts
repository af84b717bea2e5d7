import { expect } from '@playwright/test';
import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { createTestTeacher } from '../support/factories';

async function pickDateOrTime(page, label, value) {
  await clickButton(page, label);
  await page.getByLabel(`${label} picker`).fill(value);
  await clickButton(page, 'Done');
}

test('a teacher publishes a series and moves its later dates', async ({ page }) => {
  const teacher = await createTestTeacher();
  await openApp(page, teacher);
  await clickControl(page, 'tab', 'My Space');
  await clickButton(page, 'Create Class');
  await fillField(page, 'Title', 'Slow Evening Yin');
  await clickButton(page, 'Yin');
  await clickControl(page, 'radio', 'Weekly');
  await pickDateOrTime(page, 'End date', '2027-07-07');
  await clickControl(page, 'checkbox', /16 June/);
  await expect(page.getByText('4 classes')).toBeVisible();
  await clickControl(page, 'radio', 'Online');
  await fillField(page, 'Meeting link', 'meet.example.com/yin');
  await fillField(page, 'Price', '0');
  await clickButton(page, 'Publish series');

  await clickButton(page, /30 Jun.*Slow Evening Yin/);
  await clickButton(page, 'Edit class');
  await pickDateOrTime(page, 'Start date', '2027-07-01');
  await pickDateOrTime(page, 'Start time', '19:30');
  await clickButton(page, 'Save changes');
  await clickButton(page, 'This and following');

  await expect(page.getByText('Class updated')).toBeVisible();
  const { items } = await teacher.api.get('/classes');
  expect(items.map(({ startsAt }) => startsAt)).toEqual([
    '2027-06-09T17:00:00.000Z',
    '2027-06-23T17:00:00.000Z',
    '2027-07-01T18:30:00.000Z',
    '2027-07-08T18:30:00.000Z',
  ]);
});
