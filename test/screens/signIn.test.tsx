import { fireEvent, screen } from '@testing-library/react-native';
import { createTestClass, createTestStudent, signInByApi } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { navigateToSettings } from '../support/navigation';
import { delayRequests, failRequests, renderApp, renderAppAs } from '../support/renderApp';
import { signInWithEmail, submitEmail } from '../support/signIn';
import { createTestDevice } from '../support/testDevice';
import { readSignInCode, runControlAction } from '../support/testServer';

const EMAIL = 'maya@example.com';
const isCodeRequest = ({ url }) => url === '/auth/code';

describe('Welcome', () => {
  it('shows an error under an incomplete email', async () => {
    renderApp();

    await submitEmail('maya@example');

    expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  });

  it('shows a busy button while the server is slow', async () => {
    renderApp();
    delayRequests(isCodeRequest, () => new Promise(() => {}));

    await submitEmail(EMAIL);

    expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeDisabled();
  });

  it('sends one code when the return key is pressed during the request', async () => {
    renderApp();
    const restoreRequests = delayRequests(isCodeRequest, async () => {
      restoreRequests();
      await screen.findByRole('button', { name: 'Send code', busy: true });
      fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    });

    await submitEmail(EMAIL);
    await screen.findByText('Check your email');

    expect(await runControlAction('list-emails')).toHaveLength(1);
  });

  it('keeps the email when the server is unreachable', async () => {
    renderApp();
    failRequests(isCodeRequest);

    await submitEmail(EMAIL);

    expect(
      await screen.findByText('We can’t reach Tadasa. Check your connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('sends the code on retry after a timeout', async () => {
    renderApp();
    const restoreRequests = failRequests(isCodeRequest, 'ECONNABORTED');
    await submitEmail(EMAIL);
    await screen.findByText(/taking too long/);
    restoreRequests();

    await pressButton('Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it('shows "Code invalid or expired" for a wrong code', async () => {
    renderApp();
    await submitEmail(EMAIL);
    await screen.findByText('Check your email');

    await enterText(
      'Six-digit code',
      (await readSignInCode(EMAIL)) === '000000' ? '000001' : '000000',
    );

    expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  });

  it('takes a returning user to Discover with a pasted code that contains a hyphen', async () => {
    await createTestStudent({ email: EMAIL });
    renderApp();
    await submitEmail(' Maya@Example.com ');
    await screen.findByText('Check your email');

    await enterText('Six-digit code', (await readSignInCode(EMAIL)).replace(/.../, '$&-'));

    expect(await screen.findByText('Find your practice')).toBeOnTheScreen();
  });

  it('accepts the digits of an Arabic number pad', async () => {
    renderApp();
    await submitEmail(EMAIL);

    await enterText('Six-digit code', '٤٨٢');

    expect(await screen.findByDisplayValue('482')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('persists across a restart', async () => {
    await createTestStudent({ email: EMAIL });
    const device = renderApp();
    await signInWithEmail(EMAIL);
    await screen.findByText('Find your practice');
    screen.unmount();

    renderApp(device);

    expect(await screen.findByText('Find your practice')).toBeOnTheScreen();
  });

  it('resumes an abandoned Profile Setup', async () => {
    renderAppAs(await signInByApi(EMAIL));

    expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
  });

  it('returns to Welcome when the server has ended it', async () => {
    const student = await createTestStudent();
    await student.api.post('/auth/sign-out');

    const device = renderAppAs(student);

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
    expect(device.state.token).toBeNull();
  });

  it('ends on the device and on the server at sign-out', async () => {
    const student = await createTestStudent();
    const device = renderAppAs(student);
    await navigateToSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByText('Send code');
    expect(device.state.token).toBeNull();
    await expect(student.api.get('/me')).rejects.toThrow('unauthenticated');
  });

  it('opens a link that arrived before sign-in', async () => {
    const yogaClass = await createTestClass();
    await createTestStudent({ email: EMAIL });
    renderApp(createTestDevice({ initialUrl: `tadasa://classes/${yogaClass.id}` }));

    await signInWithEmail(EMAIL);

    expect(await screen.findByText('0/10 enrolled')).toBeOnTheScreen();
  });
});
