import { screen, waitFor } from '@testing-library/react-native';
import { createTestClass, createTestStudent } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';

describe('the level of a class', () => {
  it('is shown on Class Detail with the language and what to bring', async () => {
    const { id } = await createTestClass({
      level: 'all_levels',
      language: 'Català',
      whatToBring: 'A towel',
    });

    renderAppAs(await createTestStudent(), `classes/${id}`);

    expect(await screen.findAllByText(/^(All levels|Català|A towel)$/)).toHaveLength(3);
  });

  it('filters Discover', async () => {
    await createTestClass({ title: 'First Steps', level: 'beginner' });
    await createTestClass({ title: 'Handstands', level: 'advanced' });
    renderAppAs(await createTestStudent());
    await screen.findByText('Handstands');

    await pressButton('Level');
    await pressButton('Beginner');
    await pressButton('Show classes');

    await waitFor(() => expect(screen.queryByText('Handstands')).not.toBeOnTheScreen());
    expect(await screen.findByText('First Steps')).toBeOnTheScreen();
  });
});
