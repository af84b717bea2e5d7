import { screen, waitFor } from '@testing-library/react-native';
import { setDeviceLocale } from '../support/deviceLocale';
import { createBookedClass } from '../support/factories';
import { pressButton } from '../support/interactions';
import { openHub } from '../support/navigation';
import { failRequests } from '../support/renderApp';

/** The teacher has received €18 in cash for one class. */
async function openEarnings(classFields = {}) {
  const { teacher, booking } = await createBookedClass({ priceMinor: 1800, ...classFields });
  await teacher.api.post(`/bookings/${booking.id}/cash-received`);
  const device = await openHub(teacher);
  await pressButton('Earnings');
  return device;
}

describe('Earnings', () => {
  it("shows a payment in its class's month", async () => {
    await openEarnings({ startsAt: '2027-07-03T07:00:00Z' });
    await screen.findByText('No earnings this month');

    await pressButton('Next month');

    expect(await screen.findByRole('radio', { name: 'July 2027: €18.00' })).toBeChecked();
  });

  it.each([
    ['en-GB', '"EUR","18.00"'],
    ['de-DE', '"EUR";"18,00"'],
  ])('shares a CSV file with the separators of %s', async (locale, expectedCells) => {
    setDeviceLocale({ locale });
    const { sharedFiles } = (await openEarnings()).state;

    await pressButton('Export All of 2027');

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(sharedFiles[0]).toEqual({
      name: 'tadasa-earnings-2027.csv',
      mimeType: 'text/csv',
      content: expect.stringMatching(new RegExp(`^\uFEFF"Date".*${expectedCells}`, 's')),
    });
  });

  it('reports a failed export', async () => {
    await openEarnings();
    failRequests(({ url }) => url.endsWith('/csv'));

    await pressButton('Export June 2027');

    expect(await screen.findByText('We couldn’t export your earnings')).toBeOnTheScreen();
  });
});
