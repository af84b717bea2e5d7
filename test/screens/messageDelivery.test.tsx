import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestChat } from '../support/chatFactories';
import { pressButton, pressTab, submitMessage } from '../support/interactions';
import { navigateToSettings } from '../support/navigation';
import { closeAppAfterSaving, renderAppAs } from '../support/renderApp';
import { signInWithEmail } from '../support/signIn';

const SEND_QUEUE_KEY = 'tadasa.v1.sendQueue';

async function openConnectedChat() {
  const chat = await createTestChat();
  const device = renderAppAs(chat.student, chat.path);
  await submitMessage('Hello');
  await screen.findByText(/ · sent$/);
  return { ...chat, device };
}

async function queueMessagesAndCloseApp(...bodies: string[]) {
  const chat = await openConnectedChat();
  chat.device.setOnline(false);
  for (const body of bodies) await submitMessage(body);
  await closeAppAfterSaving('sendQueue', bodies.at(-1));
  chat.device.setOnline(true);
  return chat;
}

function waitForStoredBodies(chat, expectedBodies: string[]) {
  return waitFor(async () => {
    expect((await chat.listStoredMessages()).map(({ body }) => body)).toEqual(expectedBodies);
  });
}

it('shows "failed — retry" when the connection drops before the acknowledgement', async () => {
  const { device } = await openConnectedChat();

  await submitMessage('Unacknowledged');
  device.setOnline(false);

  expect(await screen.findByText('failed — retry')).toBeOnTheScreen();
});

it('returns a failed message to "sending" on retry', async () => {
  const { device } = await openConnectedChat();
  await submitMessage('Unacknowledged');
  device.setOnline(false);

  await pressButton('Retry sending');

  expect(await screen.findByText('sending')).toBeOnTheScreen();
});

it('stores and shows a message once when it is resent after a lost acknowledgement', async () => {
  const chat = await openConnectedChat();
  await submitMessage('Unacknowledged');
  chat.device.setOnline(false);
  await waitForStoredBodies(chat, ['Hello', 'Unacknowledged']);

  chat.device.setOnline(true);
  await submitMessage('Next');

  await waitForStoredBodies(chat, ['Hello', 'Unacknowledged', 'Next']);
  expect(screen.getAllByText('Unacknowledged')).toHaveLength(1);
});

it('sends queued messages in order after a restart, without opening the conversation', async () => {
  const chat = await queueMessagesAndCloseApp('First', 'Second');

  renderAppAs(chat.student);

  await waitForStoredBodies(chat, ['Hello', 'First', 'Second']);
});

it("does not send the previous user's queue from another user's session", async () => {
  const chat = await queueMessagesAndCloseApp('From Maya');
  await chat.student.api.post('/auth/sign-out');

  renderAppAs(chat.student);
  await signInWithEmail(chat.teacher.email);
  await pressTab(/Chats/);
  await pressButton(/Maya Okafor/);
  await submitMessage('From Inés');

  await waitForStoredBodies(chat, ['Hello', 'From Inés']);
});

describe('a refused message', () => {
  beforeEach(async () => {
    const chat = await queueMessagesAndCloseApp('Invalid');
    const storedQueue = await AsyncStorage.getItem(SEND_QUEUE_KEY);
    await AsyncStorage.setItem(SEND_QUEUE_KEY, storedQueue.replace('Invalid', 'a'.repeat(2001)));
    renderAppAs(chat.student, chat.path);
  });

  it('shows the cause', async () => {
    expect(await screen.findByText(/^not sent · .*too long/i)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete unsent message');
    await pressButton('Delete message');

    await waitFor(() => expect(screen.queryByText(/^not sent/)).not.toBeOnTheScreen());
  });
});

it('warns that signing out deletes an unsent message', async () => {
  const { device } = await openConnectedChat();
  device.setOnline(false);
  await submitMessage('Unsent');
  await pressButton('Back');
  await navigateToSettings();

  await pressButton('Sign out');

  expect(await screen.findByText('1 unsent message will be deleted')).toBeOnTheScreen();
});

it('returns to Welcome when the server ends the session of its socket', async () => {
  const { student } = await openConnectedChat();

  await student.api.post('/auth/sign-out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
