import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { SEASIDE_CLASS } from '../support/sampleContent';

test('creating a class', async ({ page }) => {
  await openApp(page, await createTestTeacher({ teacherProfile: { acceptsCash: false } }));
  await clickControl(page, 'tab', 'My Space');
  await clickButton(page, 'Create Class');
  await captureScreen(page, 'class-form-empty', 'Vinyasa');
  await fillField(page, 'Title', SEASIDE_CLASS.title);
  await clickButton(page, 'Vinyasa');
  await fillField(page, 'Description', SEASIDE_CLASS.description);
  await fillField(page, 'Address', 'Passeig Marítim 80, Barcelona');
  await clickButton(page, /^Barcelona.*Spain/);
  await fillField(page, 'Price', '18.00');
  await clickButton(page, 'Publish');
  await captureScreen(page, 'class-form', 'Choose at least one payment method', 2900);

  await clickButton(page, 'Time zone');
  await captureScreen(page, 'class-form-time-zone', 'Africa/Abidjan');
  await clickButton(page, 'Close sheet');
  await clickButton(page, 'Close');
  await captureScreen(page, 'class-form-discard', 'Discard your changes?');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save draft');
  await captureScreen(page, 'hub-teacher-drafts', 'Continue editing');
});

test('enrollments', async ({ page }) => {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass({ teacher, ...SEASIDE_CLASS });
  for (const displayName of ['Lucas Meyer', 'Noor Rahman', 'Jordi Puig']) {
    await createTestBooking(yogaClass, { student: await createTestStudent({ displayName }) });
  }
  await openApp(page, teacher);
  await clickControl(page, 'tab', 'My Space');
  await clickButton(page, /Seaside Morning Vinyasa.*enrolled/);
  await clickButton(page, 'Mark cash as received');
  await captureScreen(page, 'enrollments', /^paid$/);

  await clickButton(page, 'Cancel class');
  await fillField(page, 'Reason', 'Strong winds are forecast for Saturday morning.');
  await captureScreen(page, 'cancel-class', 'Cancel this class?');
  await clickButton(page, 'Cancel class');
  await captureScreen(page, 'enrollments-cancelled', 'Mark refund as returned');
});
