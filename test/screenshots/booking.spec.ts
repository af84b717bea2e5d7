import { clickButton, clickControl, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { SEASIDE_CLASS } from '../support/sampleContent';

test('booking a cash class', async ({ page }) => {
  const teacher = await createTestTeacher({ teacherProfile: { yearsExperience: 9 } });
  const yogaClass = await createTestClass({ teacher, ...SEASIDE_CLASS, capacity: 4 });
  await Promise.all([createTestBooking(yogaClass), createTestBooking(yogaClass)]);
  await openApp(page, await createTestStudent(), `classes/${yogaClass.id}`);
  await captureScreen(page, 'class-detail', 'About this class');
  await captureScreen(page, 'class-detail-full-length', 'About this class', 1500);
  await page.getByText('Cancellation', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'class-detail-scrolled', 'Cancellation');

  await clickButton(page, 'Book');
  await captureScreen(page, 'payment-sheet-cash', 'How would you like to pay?');
  await clickButton(page, 'Confirm booking');
  await captureScreen(page, 'confirmation-cash', 'Bring to class');
  await clickButton(page, 'View my bookings');
  await clickButton(page, /^Cancel /);
  await captureScreen(page, 'cancel-booking', 'Cancel this booking?');
  await clickButton(page, 'Keep my spot');
  await clickControl(page, 'radio', 'Teacher');
  await captureScreen(page, 'hub-not-teaching', 'Share your practice');
});

test('an online class that fills', async ({ page }) => {
  const yogaClass = await createTestClass({
    title: 'Candlelight Yin',
    categoryName: 'Yin',
    format: 'online',
    timeZone: 'Asia/Tokyo',
    capacity: 1,
  });
  await openApp(page, await createTestStudent(), `classes/${yogaClass.id}`);
  await captureScreen(page, 'class-detail-online', 'Meeting link');
  await createTestBooking(yogaClass);
  await clickButton(page, 'Book');
  await captureScreen(page, 'class-just-filled', 'Class just filled');
});

test('a booked online class', async ({ page }) => {
  const student = await createTestStudent();
  const yogaClass = await createTestClass({
    title: 'Yoga Nidra for Deep Rest',
    categoryName: 'Nidra',
    format: 'online',
    timeZone: 'Asia/Tokyo',
  });
  await createTestBooking(yogaClass, { student });
  await openApp(page, student, `classes/${yogaClass.id}`);
  await captureScreen(page, 'class-detail-booked', 'You’re booked');
});
