import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WORLD_REGION } from '../../src/utils/geoPoint';
import { createSampleClasses, LISBON_TITLE, renderAppAsStudent } from '../support/discovery';
import { createTestClass } from '../support/factories';
import { enterText, pressButton, pressTab } from '../support/interactions';
import { failRequests } from '../support/renderApp';
import { LISBON_POSITION } from '../support/testDevice';

const DENIED = { position: { status: 'denied' } };

async function openMap(options = {}) {
  const device = await renderAppAsStudent(options);
  await pressTab('Map');
  return device;
}

beforeEach(createSampleClasses);

describe('Map', () => {
  it("centres on the device's position and marks it", async () => {
    await openMap();

    expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.region).toMatchObject(LISBON_POSITION.point);
  });

  it("opens Class Detail from a pin's card", async () => {
    await openMap();

    await pressButton('Free, 1 class');
    await pressButton(new RegExp(LISBON_TITLE));

    expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  it('shows a card for each class of a shared pin', async () => {
    await createTestClass({ title: 'Slow Evening Yin', startsAt: '2027-06-14T18:00:00Z' });
    await openMap();

    await pressButton('Free, 2 classes');

    expect(await screen.findByText('Slow Evening Yin')).toBeOnTheScreen();
  });

  it('loads the pins of the area that the user moves to', async () => {
    await openMap();
    await screen.findByText('1 class in this area');

    fireEvent(screen.getByTestId('map'), 'regionChange', {
      lat: 41.4,
      lng: 2.2,
      latDelta: 0.2,
      lngDelta: 0.1,
    });

    expect(await screen.findByLabelText('€18, 1 class')).toBeOnTheScreen();
  });

  it('separates a cluster into pins when it is pressed', async () => {
    await openMap(DENIED);

    await pressButton('Zoom in to 2 classes');

    expect(await screen.findAllByLabelText(/, 1 class$/)).toHaveLength(2);
  });

  it("applies Discover's search text", async () => {
    await renderAppAsStudent(DENIED);
    await enterText('Search classes or teachers', 'seaside');

    await pressTab('Map');

    expect(await screen.findByText('1 class in this area')).toBeOnTheScreen();
  });

  it('suggests a next step when no class matches', async () => {
    await openMap();
    await screen.findByText('1 class in this area');

    await pressButton('Today');

    expect(await screen.findByText(/^No classes here/)).toBeOnTheScreen();
  });

  it('loads the pins on Retry after a failure', async () => {
    const restoreRequests = failRequests(({ url }) => url === '/map/markers');
    await openMap(DENIED);
    await screen.findByText('We couldn’t load classes');
    restoreRequests();

    await pressButton('Retry');

    expect(await screen.findByText('2 classes in this area')).toBeOnTheScreen();
  });
});

describe('Map without a position', () => {
  it('shows the world when the user has no home city', async () => {
    await openMap(DENIED);

    expect(await screen.findByText(/^Showing the whole world/)).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.region).toEqual(WORLD_REGION);
  });

  it('opens the settings from the banner', async () => {
    const { adapters } = await openMap(DENIED);

    await pressButton('Open Settings');

    expect(adapters.locationProvider.openSettings).toHaveBeenCalled();
  });

  it('hides the banner after Not now', async () => {
    await openMap(DENIED);

    await pressButton('Not now');

    await waitFor(() => expect(screen.queryByText('Location is off')).not.toBeOnTheScreen());
  });

  it('finds the position on returning from the settings with the permission granted', async () => {
    const device = await openMap(DENIED);
    await screen.findByText('Location is off');

    await act(async () => device.setAppState('background'));
    device.state.position = LISBON_POSITION;
    await act(async () => device.setAppState('active'));

    expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  });

  it('finds the position on Try again after a failure', async () => {
    const device = await openMap({ position: { status: 'failed' } });
    await screen.findByText('We couldn’t find you');
    device.state.position = LISBON_POSITION;

    await pressButton('Try again');

    expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  });
});
