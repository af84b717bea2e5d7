import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { signInWithEmail } from '../support/signIn';

it('acceptance check 1: a new email leads to Profile Setup, then to an empty Discover', async () => {
  renderApp();

  await signInWithEmail('maya@example.com');
  expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
  await enterText('Display name', 'Maya Okafor');
  await pressButton('Save and continue');

  expect(await screen.findByText('No classes match — widen filters')).toBeOnTheScreen();
});
