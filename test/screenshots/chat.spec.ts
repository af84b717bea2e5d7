import {
  clickButton,
  clickControl,
  fillField,
  openApp,
  sendChatMessage,
  test,
} from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestChat } from '../support/chatFactories';
import { signInToDemo } from '../support/factories';
import { runControlAction } from '../support/testServer';

test('chats and a conversation', async ({ page, context }) => {
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => frame.includes('bring a mat') || server.send(frame));
  });
  await openApp(page, await signInToDemo('maya@example.com'));
  await clickControl(page, 'tab', /^Chats/);
  await captureScreen(page, 'chats', 'Look for the teal flag.');
  await clickButton(page, /^Inés Ferrer/);
  await sendChatMessage(page, 'Perfect, thank you.');
  await fillField(page, 'Message', 'Do I need to bring a mat?');
  await captureScreen(page, 'conversation', / · sent$/);
  await clickButton(page, 'Send');
  await context.setOffline(true);
  await sendChatMessage(page, 'See you on Saturday!');
  await captureScreen(page, 'conversation-offline', 'failed — retry');
});

test('notifications and their settings', async ({ page }) => {
  await openApp(page, await signInToDemo('maya@example.com'));
  await clickControl(page, 'tab', 'Profile');
  await captureScreen(page, 'profile-unread', 'Edit profile');
  await clickButton(page, /^Notifications/);
  await captureScreen(page, 'notifications', 'Mark all as read');
  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings-notifications', 'Reminders');
});

test('empty states, a toast and the longest texts', async ({ page }) => {
  const chat = await createTestChat();
  await chat.teacher.api.patch('/me', {
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await openApp(page, chat.student, chat.path);
  await captureScreen(page, 'conversation-empty', /^Say hello/);
  await clickButton(page, 'Back');
  await clickControl(page, 'tab', 'Profile');
  await clickButton(page, 'Notifications');
  await captureScreen(page, 'notifications-empty', 'No notifications yet');
  await clickButton(page, 'Back');
  await clickControl(page, 'tab', 'Chats');
  await captureScreen(page, 'chats-empty', 'No chats yet');
  await chat.sendMessagesAs(
    chat.teacher,
    `The way to the studio: https://example.com/${'directions'.repeat(8)}`,
  );
  await runControlAction('run-due-jobs');
  await captureScreen(page, 'chats-toast', 'New message');
  await page.getByText('New message').waitFor({ state: 'hidden' });
  await clickButton(page, /^Maximiliana/);
  await fillField(page, 'Message', 'Thank you. '.repeat(183));
  await captureScreen(page, 'conversation-too-long', /too long$/);
});

test('chats that cannot be loaded', async ({ page }) => {
  await page.route('**/me/conversations', (route) => route.abort());
  await openApp(page, (await createTestChat()).student);
  await clickControl(page, 'tab', 'Chats');
  await captureScreen(page, 'chats-error', 'We couldn’t load your chats');
});
