import { screen } from '@testing-library/react-native';
import {
  BARCELONA_HOME,
  BARCELONA_TITLE,
  createSampleClasses,
  expectListedTitles,
  LISBON_TITLE,
  renderAppAsStudent,
} from '../support/discovery';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { closeAppAfterSaving, renderApp } from '../support/renderApp';

async function selectRadius(label: string) {
  await pressButton('Distance');
  await pressControl('radio', label);
  await pressButton('Show classes');
}

beforeEach(createSampleClasses);

describe('Discover location', () => {
  it('does not ask for the location at launch', async () => {
    const { adapters } = await renderAppAsStudent();
    await screen.findByText(LISBON_TITLE);

    expect(adapters.locationProvider.requestPosition).not.toHaveBeenCalled();
    expect(adapters.locationProvider.readPosition).not.toHaveBeenCalled();
  });

  it('shows the distance from the home city on a card', async () => {
    await renderAppAsStudent(BARCELONA_HOME);

    expect(await screen.findByText('2.3 km')).toBeOnTheScreen();
  });

  it('measures a radius from the device when the permission is granted', async () => {
    await renderAppAsStudent(BARCELONA_HOME);

    await selectRadius('5 km');

    await expectListedTitles([LISBON_TITLE]);
  });

  it.each(['denied', 'failed'])(
    'measures a radius from the home city when locating is %s',
    async (status) => {
      await renderAppAsStudent({ ...BARCELONA_HOME, position: { status } });

      await selectRadius('5 km');

      await expectListedTitles([BARCELONA_TITLE]);
    },
  );

  it('asks for a city when a radius has no origin', async () => {
    await renderAppAsStudent({ position: { status: 'denied' } });

    await selectRadius('5 km');

    expect(await screen.findByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  });

  it("names the device's town in the header after Near me", async () => {
    await renderAppAsStudent(BARCELONA_HOME);

    await pressButton('Near Barcelona');
    await pressButton('Near me');

    expect(await screen.findByText('Near Lisbon')).toBeOnTheScreen();
  });

  it('lists the classes around a chosen city', async () => {
    await renderAppAsStudent();

    await pressButton('Choose a location');
    await enterText('Search for a city', 'barcel');
    await pressButton('Barcelona, Catalonia, Spain');

    await expectListedTitles([BARCELONA_TITLE]);
  });

  it('applies the last radius after a restart', async () => {
    const device = await renderAppAsStudent();
    await selectRadius('25 km');
    await closeAppAfterSaving('searchPreferences', '"hasRequestedLocation":true');
    renderApp(device);

    await expectListedTitles([LISBON_TITLE]);
  });
});
