import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as appTextModule from '../../src/components/common/AppText';
import { createTestChat } from '../support/chatFactories';
import { enterText, pressButton, submitMessage } from '../support/interactions';
import { failRequests, renderAppAs } from '../support/renderApp';

async function openChat() {
  const chat = await createTestChat();
  await chat.sendMessagesAs(chat.teacher, 'Welcome');
  const device = renderAppAs(chat.student, chat.path);
  await screen.findByText('Welcome');
  return { ...chat, device };
}

async function openChatWithSentMessage() {
  const chat = await openChat();
  await submitMessage('Hello');
  await screen.findByText(/ · sent$/);
  return chat;
}

it('shows a message as it arrives', async () => {
  const chat = await openChatWithSentMessage();

  await chat.sendMessagesAs(chat.teacher, 'Look for the teal flag.');

  expect(await screen.findByText('Look for the teal flag.')).toBeOnTheScreen();
});

it('keeps a message that arrives while an older history response is in flight', async () => {
  const chat = await openChatWithSentMessage();
  await pressButton('Back');
  await chat.sendMessagesAs(chat.teacher, 'Earlier');
  const interceptorId = axios.interceptors.response.use(async (response) => {
    if (!response.config.url.endsWith('/messages')) return response;
    axios.interceptors.response.eject(interceptorId);
    await chat.sendMessagesAs(chat.teacher, 'Concurrent');
    await screen.findByText('Concurrent');
    response.data.items[0].body = 'From the response';
    return response;
  });

  chat.device.receiveUrl(`tadasa://${chat.path}`);

  await screen.findByText('From the response');
  expect(await screen.findByText('Concurrent')).toBeOnTheScreen();
});

it('marks a displayed message as read', async () => {
  const chat = await openChat();

  await waitFor(async () => {
    expect(await chat.listStoredMessages()).toMatchObject([{ readAt: expect.any(String) }]);
  });
});

it('marks a message that arrived in the background as read only on return', async () => {
  const chat = await openChatWithSentMessage();
  const getLastReadAt = async () => (await chat.listStoredMessages()).at(-1).readAt;
  chat.device.setAppState('background');
  await chat.sendMessagesAs(chat.teacher, 'Later');
  await screen.findByText('Later');
  expect(await getLastReadAt()).toBeNull();

  chat.device.setAppState('active');

  await waitFor(async () => expect(await getLastReadAt()).not.toBeNull());
});

it('shows "read" when the other member has read the message', async () => {
  const chat = await openChatWithSentMessage();

  await chat.teacher.api.post(`/${chat.path}/read`, { sequenceNumber: 2 });

  expect(await screen.findByText(/ · read$/)).toBeOnTheScreen();
});

it('fetches the messages that were sent while the device was offline', async () => {
  const chat = await openChat();
  chat.device.setOnline(false);
  await chat.sendMessagesAs(chat.teacher, 'Missed');

  chat.device.setOnline(true);

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('loads the history on retry after a failure', async () => {
  const chat = await createTestChat();
  const restoreRequests = failRequests(({ url }) => url.endsWith('/messages'));
  renderAppAs(chat.student, chat.path);
  await screen.findByText('We couldn’t load your messages');
  restoreRequests();

  await pressButton('Try again');

  expect(await screen.findByText('Say hello to Inés')).toBeOnTheScreen();
});

it('opens Class Detail from the class context', async () => {
  await openChat();

  await pressButton(/Golden Hour Hatha/);

  expect(await screen.findByText('0/10 enrolled')).toBeOnTheScreen();
});

it.each([
  ['blank', ' \n '],
  ['too long', '🧘'.repeat(2001)],
])('disables Send for a message that is %s', async (_condition, text) => {
  await openChat();

  await enterText('Message', text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('says by how much a message is too long', async () => {
  await openChat();

  await enterText('Message', '🧘'.repeat(2003));

  expect(await screen.findByText('This message is 3 characters too long')).toBeOnTheScreen();
});

it('keeps typed text when the conversation is closed and opened again', async () => {
  const chat = await openChat();
  await enterText('Message', 'Do I need');

  await pressButton('Back');
  chat.device.receiveUrl(`tadasa://${chat.path}`);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Do I need');
});

describe('render count of an unchanged row', () => {
  afterEach(() => jest.mocked(appTextModule.AppText).mockRestore());

  async function countRendersDuring(action) {
    const textSpy = jest.spyOn(appTextModule, 'AppText');
    const countRenders = () =>
      textSpy.mock.calls.filter(([props]) => props.children === 'Welcome').length;
    const chat = await openChatWithSentMessage();
    await chat.sendMessagesAs(chat.teacher, 'Reply');
    await screen.findByText('Reply');
    const initialCount = countRenders();
    expect(initialCount).toBeGreaterThan(0);
    await action(chat);
    return countRenders() - initialCount;
  }

  it('is 0 while the user types', async () => {
    const renderCount = await countRendersDuring(async () => {
      for (const text of ['T', 'Th', 'Thanks']) await enterText('Message', text);
    });

    expect(renderCount).toBe(0);
  });

  it('is 0 when another message arrives', async () => {
    const renderCount = await countRendersDuring(async (chat) => {
      await chat.sendMessagesAs(chat.teacher, 'Another');
      await screen.findByText('Another');
    });

    expect(renderCount).toBe(0);
  });
});
