import { screen } from '@testing-library/react-native';
import { BARCELONA_HOME, renderAppAsStudent } from '../support/discovery';
import { pressTab } from '../support/interactions';

it('acceptance check 10: without location permission, the map shows a banner and the home city', async () => {
  await renderAppAsStudent({ ...BARCELONA_HOME, position: { status: 'denied' } });

  await pressTab('Map');

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByText(/^Showing Barcelona, your home city/)).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.region).toMatchObject({
    lat: BARCELONA_HOME.homeLat,
    lng: BARCELONA_HOME.homeLng,
  });
});
