import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createTestChat } from '../support/chatFactories';
import { createBookedClass } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { openEnrollments } from '../support/navigation';
import { delayRequests, renderAppAs } from '../support/renderApp';

function failRequestAfterDismissal(urlPattern) {
  const restoreRequests = delayRequests(
    ({ url }) => urlPattern.test(url),
    async () => {
      restoreRequests();
      await pressButton('Dismiss');
      await waitFor(() => expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen());
      throw new AxiosError('Simulated failure', AxiosError.ERR_NETWORK);
    },
  );
}

describe('a request that fails after its sheet was dismissed', () => {
  it('shows a toast for a confirmation', async () => {
    const chat = await createTestChat();
    renderAppAs(chat.student, chat.path);
    await pressButton('Report or block');
    await pressButton('Block Inés');
    failRequestAfterDismissal(/block$/);

    await pressButton('Yes, block');

    expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
  });

  it('shows a toast for a text field', async () => {
    await openEnrollments(await createBookedClass());
    await pressButton('Cancel class');
    await enterText('Reason', 'Storm warning');
    failRequestAfterDismissal(/cancel$/);

    await pressButton('Cancel class');

    expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
  });
});
