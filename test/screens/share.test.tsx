import { createTestClass, createTestStudent } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';
import { createApiClient } from '../support/testServer';

describe('Share', () => {
  it.each([
    ['Class Detail', ({ id }) => `classes/${id}`],
    ['Teacher Profile', ({ teacherId }) => `teachers/${teacherId}`],
  ])('on %s shares a public page that links back to the screen', async (_screen, getLinkPath) => {
    const linkPath = getLinkPath(await createTestClass());
    const device = renderAppAs(await createTestStudent(), linkPath);

    await pressButton('Share');

    const page = await createApiClient().get(device.state.sharedLinks[0].url);
    expect(page).toContain(`href="tadasa://${linkPath}"`);
  });
});
