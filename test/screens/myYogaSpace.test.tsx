import { screen } from '@testing-library/react-native';
import { createBookedClass } from '../support/factories';
import { pressButton, pressTab } from '../support/interactions';
import { openHub } from '../support/navigation';
import { advanceTime, failRequests } from '../support/renderApp';

describe('student view', () => {
  it('lists a booking under Past once its class has ended', async () => {
    const { student } = await createBookedClass({ priceMinor: 1800 });
    await advanceTime({ days: 5 });

    await openHub(student);
    await screen.findByText('No upcoming bookings');
    await pressTab('Past');

    expect(await screen.findByText('Golden Hour Hatha')).toBeOnTheScreen();
  });

  it("shows the teacher's reason on a booking of a cancelled class", async () => {
    const { teacher, student, yogaClass } = await createBookedClass({ priceMinor: 1800 });
    await teacher.api.post(`/classes/${yogaClass.id}/cancel`, { reason: 'Storm warning' });

    await openHub(student);
    await pressTab('Past');

    expect(await screen.findByText('Inés cancelled: “Storm warning”')).toBeOnTheScreen();
  });

  it('loads the bookings on retry after a failed request', async () => {
    const { student } = await createBookedClass({ priceMinor: 1800 });
    const restoreRequests = failRequests(({ url }) => url === '/me/bookings');
    await openHub(student);
    await screen.findByText('We couldn’t load your bookings');
    restoreRequests();

    await pressButton('Try again');

    expect(await screen.findByText('pay at class')).toBeOnTheScreen();
  });
});
