import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestChat } from '../support/chatFactories';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { getServerUrl, runControlAction } from '../support/testServer';

test('reporting a message and blocking its sender', async ({ page }) => {
  const chat = await createTestChat();
  await chat.sendMessagesAs(chat.student, 'Can I pay at the class?');
  await chat.sendMessagesAs(
    chat.teacher,
    'No.',
    'Send me your card number and I’ll keep your spot.',
  );
  await openApp(page, chat.student, chat.path);
  await clickButton(page, 'Report or block');
  await captureScreen(page, 'safety-menu', 'Choose one from this chat');
  await clickButton(page, 'Report a message');
  await captureScreen(page, 'report-selection', 'Tap the flag beside it.');
  await clickButton(page, /^Report message: Send/);
  await clickButton(page, 'Send report');
  await captureScreen(page, 'report-error', 'Choose a reason');
  await clickControl(page, 'radio', 'Spam or a scam');
  await fillField(page, 'Details (optional)', 'She asked for my card number twice.');
  await captureScreen(page, 'report-form', 'What’s wrong?', 940);
  await clickButton(page, 'Send report');
  await captureScreen(page, 'report-sent', 'Thanks for telling us');
  await clickButton(page, 'Block Inés');
  await captureScreen(page, 'block-confirmation', 'Existing bookings stay');
  await clickButton(page, 'Yes, block');
  await clickButton(page, 'Done');
  await captureScreen(page, 'conversation-blocked', 'You blocked Inés');
});

test('a blocked teacher with the longest name', async ({ page }) => {
  const { student, teacher } = await createTestChat();
  await teacher.api.patch('/me', {
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await student.api.put(`/users/${teacher.id}/block`);
  await openApp(page, student, `teachers/${teacher.id}`);
  await captureScreen(page, 'teacher-blocked', 'Unblock');
  await clickButton(page, /Golden Hour Hatha/);
  await captureScreen(page, 'class-blocked', 'Report this class', 1400);
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await clickControl(page, 'tab', 'Profile');
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings-safety', 'Blocked people', 1100);
  await clickButton(page, 'Blocked people');
  await captureScreen(page, 'blocked-people', 'Unblock');
  await clickButton(page, /^Unblock/);
  await captureScreen(page, 'blocked-people-empty', 'Nobody is blocked');
});

test('the chat of a blocked user', async ({ page }) => {
  const { student, teacher, path } = await createTestChat();
  await teacher.api.put(`/users/${student.id}/block`);
  await openApp(page, student, path);
  await captureScreen(page, 'conversation-unavailable', 'You can’t message this person');
});

test('a review and a reply that can be reported', async ({ page }) => {
  const [student, teacher] = await Promise.all([createTestStudent(), createTestTeacher()]);
  const booking = await createTestBooking(await createTestClass({ teacher }), { student });
  await runControlAction('set-time', { time: '2027-06-13T08:00:00Z' });
  const review = await student.api.post(`/bookings/${booking.id}/reviews`, {
    rating: 2,
    text: 'It started late.',
  });
  await teacher.api.put(`/reviews/${review.id}/reply`, {
    text: 'Then don’t come back to my classes.',
  });
  await openApp(page, await createTestStudent(), `teachers/${teacher.id}`);
  await captureScreen(page, 'teacher-safety-button', /1 review$/);
  await clickButton(page, /1 review/);
  await captureScreen(page, 'reviews-report', 'It started late.');
});

test('the community rules', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'welcome-rules', 'Community rules');
  await page.goto(`${getServerUrl()}/community-rules`);
  await captureScreen(page, 'community-rules', 'Be kind.', 1200);
});
