import { screen } from '@testing-library/react-native';
import { expectListedTitles, LISBON_TITLE, ONLINE_TITLE } from '../support/discovery';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { pressButton } from '../support/interactions';
import { failRequests, renderAppAs } from '../support/renderApp';

describe('following', () => {
  it("lists only a followed teacher's classes with the Following filter", async () => {
    const { teacherId } = await createTestClass({ title: LISBON_TITLE });
    await createTestClass({ title: ONLINE_TITLE });
    renderAppAs(await createTestStudent(), `teachers/${teacherId}`);
    await pressButton('Follow');
    await screen.findByRole('button', { name: 'Following', disabled: false });
    await pressButton('Back');

    await pressButton('Following');

    await expectListedTitles([LISBON_TITLE]);
  });

  it('shows "Follow" again when the request fails', async () => {
    renderAppAs(await createTestStudent(), `teachers/${(await createTestTeacher()).id}`);
    failRequests(({ method }) => method === 'put');

    await pressButton('Follow');

    await screen.findByText('We couldn’t save this');
    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});
