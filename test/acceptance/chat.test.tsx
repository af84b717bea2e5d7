import { screen } from '@testing-library/react-native';
import { createTestChat } from '../support/chatFactories';
import { submitMessage } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';

it('acceptance check 11: a message sent in airplane mode shows "sending", then delivers', async () => {
  const chat = await createTestChat();
  const device = renderAppAs(chat.student, chat.path);
  await screen.findByText('Say hello to Inés');
  device.setOnline(false);

  await submitMessage('See you on Saturday!');

  expect(await screen.findByText('sending')).toBeOnTheScreen();
  expect(await chat.listStoredMessages()).toEqual([]);
  device.setOnline(true);
  expect(await screen.findByText(/ · sent$/)).toBeOnTheScreen();
  expect(await chat.listStoredMessages()).toMatchObject([{ body: 'See you on Saturday!' }]);
});
