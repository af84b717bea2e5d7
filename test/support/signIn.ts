import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from './interactions';
import { readSignInCode } from './testServer';

export async function submitEmail(email: string) {
  await enterText('Email', email);
  await pressButton('Send code');
}

export async function signInWithEmail(email: string) {
  await submitEmail(email);
  await screen.findByText('Check your email');
  await enterText('Six-digit code', await readSignInCode(email));
}
