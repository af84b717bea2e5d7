import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { createTestChat } from '../support/chatFactories';
import { createTestClass, createTestStudent } from '../support/factories';
import { enterText, pressButton, pressControl, submitMessage } from '../support/interactions';
import { navigateToSettings } from '../support/navigation';
import { failRequests, renderApp, renderAppAs } from '../support/renderApp';

async function openClassReport() {
  const [student, yogaClass] = await Promise.all([createTestStudent(), createTestClass()]);
  renderAppAs(student, `classes/${yogaClass.id}`);
  await pressButton('Report this class');
}

async function submitReport() {
  await pressControl('radio', 'Spam or a scam');
  await pressButton('Send report');
}

it('reports the message whose flag is pressed', async () => {
  const chat = await createTestChat();
  await chat.sendMessagesAs(chat.teacher, 'Hello', 'Buy my crystals');
  renderAppAs(chat.student, chat.path);

  await pressButton('Report or block');
  await pressButton('Report a message');
  await pressButton('Report message: Buy my crystals');
  await submitReport();

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
});

it('asks for a reason when a report has none', async () => {
  await openClassReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

it('keeps the details when a report cannot be sent', async () => {
  await openClassReport();
  await enterText('Details (optional)', 'Asks for a bank transfer');
  failRequests(({ url }) => url === '/reports');

  await submitReport();

  expect(await screen.findByText('We couldn’t save this')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Asks for a bank transfer')).toBeOnTheScreen();
});

it('replaces the composer after a block', async () => {
  const chat = await createTestChat();
  renderAppAs(chat.student, chat.path);

  await pressButton('Report or block');
  await pressButton('Block Inés');
  await pressButton('Yes, block');

  expect(await screen.findByText('You blocked Inés')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('marks a message as not sent when its recipient has just blocked the sender', async () => {
  const chat = await createTestChat();
  renderAppAs(chat.student, chat.path);
  await screen.findByLabelText('Message');
  await chat.teacher.api.put(`/users/${chat.student.id}/block`);

  await submitMessage('Hello');

  expect(await screen.findByText(/^not sent/)).toBeOnTheScreen();
});

it('unblocks a user in Settings', async () => {
  const { student, teacher } = await createTestChat();
  await student.api.put(`/users/${teacher.id}/block`);
  renderAppAs(student);
  await navigateToSettings();
  await pressButton('Blocked people');

  await pressButton('Unblock Inés Ferrer');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it.each([
  ['Community rules', '<h1>Community rules</h1>'],
  ['Privacy', '<h1>Your data</h1>'],
])('opens the page of the %s link on Welcome', async (label, heading) => {
  const device = renderApp();

  await pressButton(label);

  expect((await axios.get(device.state.openedUrls[0])).data).toContain(heading);
});
