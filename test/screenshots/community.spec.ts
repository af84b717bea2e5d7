import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createFullClass, createWaitingStudent } from '../support/communityFactories';
import { createTestStudent, createTestTeacher, signInToDemo } from '../support/factories';
import { SEASIDE_CLASS } from '../support/sampleContent';
import { runControlAction } from '../support/testServer';

test('waiting for a seat', async ({ page }) => {
  const { yogaClass, addSeat } = await createFullClass(SEASIDE_CLASS);
  await openApp(page, await createTestStudent(), `classes/${yogaClass.id}`);
  await captureScreen(page, 'waitlist-join', 'Join waitlist');
  await clickButton(page, 'Join waitlist');
  await captureScreen(page, 'waitlist-position', '#1 in line');
  await addSeat();
  await runControlAction('run-due-jobs');
  await captureScreen(page, 'waitlist-offer', 'left to book');
  await clickButton(page, /^Decline/);
  await captureScreen(page, 'waitlist-decline', 'Decline this spot?');
});

test("a teacher's waitlist", async ({ page }) => {
  const { teacher, yogaClass, addSeat } = await createFullClass(SEASIDE_CLASS);
  for (const displayName of [
    'Noor Rahman',
    'Jordi Puig',
    'Maria da Conceição Albuquerque de Vasconcelos',
  ]) {
    await createWaitingStudent(yogaClass, { displayName });
  }
  await addSeat();
  await openApp(page, teacher, `classes/${yogaClass.id}`);
  await clickButton(page, 'Enrollments');
  await captureScreen(page, 'waitlist-enrollments', '3 students waiting');
  await clickButton(page, 'Waitlist');
  await captureScreen(page, 'waitlist-teacher', '#2 in line');
});

test('reviewing a past class', async ({ page }) => {
  await openApp(page, await signInToDemo('maya@example.com'));
  await clickButton(page, 'Following');
  await captureScreen(page, 'discover-following', 'Golden Hour Hatha');
  await clickButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-community', 'A spot opened up');
  await clickButton(page, 'Back');
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'waitlist-hub', 'left to book', 1300);
  await clickControl(page, 'tab', 'Past');
  await captureScreen(page, 'practice-summary', /weeks? in a row/);
  await clickButton(page, 'Review: Midday Meditation');
  await clickButton(page, 'Post review');
  await captureScreen(page, 'review-form-error', 'Choose 1 to 5 stars');
  await clickButton(page, 'Close');
  await clickButton(page, /^You rated .: Yoga Nidra/);
  await captureScreen(page, 'review-form', 'Save review');
  await clickButton(page, 'Close');
  await clickButton(page, 'Book again: Midday Meditation');
  await captureScreen(page, 'class-detail-rated', 'About this class');
  await clickButton(page, /^View Tomás/);
  await captureScreen(page, 'teacher-follow', 'Upcoming classes');
});

test('replying to a review', async ({ page }) => {
  await openApp(page, await signInToDemo('ines@example.com'));
  await clickControl(page, 'tab', 'Profile');
  await clickButton(page, 'Reviews');
  await captureScreen(page, 'reviews', 'Edit reply', 1300);
  await page
    .getByRole('button', { name: /^Reply to/ })
    .first()
    .click();
  await fillField(page, 'Your reply', 'Thank you! See you on the sand.');
  await captureScreen(page, 'review-reply', 'Post reply');
});

test('a teacher with no review', async ({ page }) => {
  await openApp(page, await createTestStudent(), `teachers/${(await createTestTeacher()).id}`);
  await clickButton(page, 'No reviews yet');
  await captureScreen(page, 'reviews-empty', 'students can review it');
});
