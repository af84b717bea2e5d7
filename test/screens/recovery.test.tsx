import { screen } from '@testing-library/react-native';
import { createTestClass, createTestStudent } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';

const renderError = new Error('Map failed to render');

async function crashClassDetail() {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const device = renderAppAs(await createTestStudent(), `classes/${(await createTestClass()).id}`);
  device.adapters.MapView = () => {
    throw renderError;
  };
  await screen.findByText('Something went wrong');
  return device;
}

describe('a render error', () => {
  it('is sent to the crash reporter', async () => {
    const device = await crashClassDetail();

    expect(device.adapters.crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('is recovered from at Discover, without reopening the link that led to it', async () => {
    await crashClassDetail();

    await pressButton('Restart Tadasa');

    expect(await screen.findByRole('button', { name: /Golden Hour Hatha/ })).toBeOnTheScreen();
  });
});
