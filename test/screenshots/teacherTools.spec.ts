import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestTeacher, signInToDemo } from '../support/factories';
import { getServerUrl } from '../support/testServer';

async function openDemoHub(page) {
  await openApp(page, await signInToDemo('ines@example.com'));
  await clickControl(page, 'tab', 'My Space');
}

test('creating a series', async ({ page }) => {
  await openDemoHub(page);
  await clickButton(page, 'Create Class');
  await clickControl(page, 'radio', 'Weekly');
  await clickControl(page, 'checkbox', /23 June/);
  await clickButton(page, 'Beginner');
  await captureScreen(page, 'series-form', '11 classes', 3400);
});

test('changing a series', async ({ page }) => {
  await openDemoHub(page);
  await clickButton(page, /12 Jun.*Seaside.*enrolled/);
  await clickButton(page, 'Cancel class');
  await clickControl(page, 'radio', 'This and following');
  await captureScreen(page, 'series-cancel', 'Cancel 3 classes?');
  await clickButton(page, 'Keep classes');
  await clickButton(page, 'Extend series');
  await captureScreen(page, 'series-extend', '12 classes');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit class');
  await fillField(page, 'Capacity', '5');
  await clickButton(page, 'Save changes');
  await captureScreen(page, 'series-edit-scope', 'Which classes?');
  await clickButton(page, 'This and following');
  await captureScreen(page, 'series-edit-blocked', 'No classes were changed');
});

test('announcing and removing a student', async ({ page }) => {
  await openDemoHub(page);
  await clickButton(page, /12 Jun.*Seaside.*enrolled/);
  await captureScreen(page, 'enrollments-series', 'Lucas Meyer', 1700);
  await clickButton(page, 'Manage');
  await captureScreen(page, 'enrollments-manage', 'Done');
  await clickButton(page, 'Remove Hana Novak');
  await captureScreen(page, 'remove-student', 'Remove Hana?');
  await clickButton(page, 'Keep student');
  await clickButton(page, 'Announce');
  await fillField(page, 'Message', 'The tide is high on Saturday, so we meet by the steps.');
  await captureScreen(page, 'announcement', 'Send to all');
});

test('earnings', async ({ page }) => {
  await openDemoHub(page);
  await captureScreen(page, 'hub-teacher-earnings', /this month$/);
  await clickButton(page, 'Earnings');
  await captureScreen(page, 'earnings', 'Export as CSV', 1250);
});

test('no earnings, and a failed request', async ({ page }) => {
  await openApp(page, await createTestTeacher());
  await clickControl(page, 'tab', 'My Space');
  await clickButton(page, 'Earnings');
  await captureScreen(page, 'earnings-empty', 'No earnings this month');
  await page.route(/me\/earnings/, (route) => route.abort());
  await clickButton(page, 'Next month');
  await captureScreen(page, 'earnings-error', 'We couldn’t load your earnings');
});

test('a class of a series, and the share pages', async ({ page }) => {
  const student = await signInToDemo('maya@example.com');
  const { items } = await student.api.get('/classes', { params: { searchText: 'Seaside' } });
  const [{ id, teacherId }] = items;
  await openApp(page, student, `classes/${id}`);
  await captureScreen(page, 'class-detail-series', /26 June/, 2100);

  await page.goto(`${getServerUrl()}/share/classes/${id}`);
  await captureScreen(page, 'share-class', 'Open in Tadasa', 1200);
  await page.goto(`${getServerUrl()}/share/teachers/${teacherId}`);
  await captureScreen(page, 'share-teacher', 'Upcoming classes', 1200);
  await page.goto(`${getServerUrl()}/share/classes/unknown`);
  await captureScreen(page, 'share-not-found', 'This page isn’t available');
});
