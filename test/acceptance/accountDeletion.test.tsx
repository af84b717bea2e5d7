import { screen } from '@testing-library/react-native';
import { createTestChat } from '../support/chatFactories';
import { createTestBooking, createTestClass } from '../support/factories';
import { enterText, pressButton, pressTab, submitMessage } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';
import { signInWithEmail } from '../support/signIn';

it('acceptance check 12: after deletion, the same email signs in to a new, empty profile', async () => {
  const { student, path } = await createTestChat();
  await createTestBooking(await createTestClass(), { student });
  renderAppAs(student, path);
  await submitMessage('Hello');
  await screen.findByText(/ · sent$/);
  await pressButton('Back');
  await pressTab('Profile');
  await pressButton('Settings');

  await pressButton('Delete account');
  await screen.findByText('1 upcoming booking will be cancelled');
  await pressButton('Delete account');
  await screen.findByText('Your account is deleted');
  await signInWithEmail(student.email);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('');
  await enterText('Display name', 'Maya');
  await pressButton('Save and continue');
  await pressTab('Chats');
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});
