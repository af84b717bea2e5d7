import { screen } from '@testing-library/react-native';
import { createFullClass, createWaitingStudent } from '../support/communityFactories';
import { createTestStudent } from '../support/factories';
import { pressButton } from '../support/interactions';
import { openHub } from '../support/navigation';
import { renderAppAs } from '../support/renderApp';

async function openHubWithOffer() {
  const { yogaClass, addSeat } = await createFullClass();
  const student = await createWaitingStudent(yogaClass);
  await addSeat();
  await openHub(student);
}

describe('waitlist', () => {
  describe('after joining', () => {
    beforeEach(async () => {
      const { yogaClass } = await createFullClass();
      await createWaitingStudent(yogaClass);
      renderAppAs(await createTestStudent(), `classes/${yogaClass.id}`);

      await pressButton('Join waitlist');
    });

    it('shows the position', async () => {
      expect(await screen.findByText('#2 in line')).toBeOnTheScreen();
    });

    it('keeps "Full" disabled', async () => {
      await screen.findByText('You’re on the waitlist');

      expect(screen.getByRole('button', { name: 'Full' })).toBeDisabled();
    });
  });

  it('books an offered seat from the hub', async () => {
    await openHubWithOffer();
    await screen.findByText(/^\d:\d\d:\d\d left to book$/);

    await pressButton('View and book');
    await pressButton('Book');

    expect(await screen.findByRole('button', { name: 'View my bookings' })).toBeOnTheScreen();
  });

  it('removes a declined offer from the hub', async () => {
    await openHubWithOffer();

    await pressButton('Decline: Golden Hour Hatha');
    await pressButton('Yes, decline it');

    expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
  });

  it('lists the waiting students for the teacher', async () => {
    const { teacher, yogaClass } = await createFullClass();
    await createWaitingStudent(yogaClass, { displayName: 'Noor Rahman' });
    renderAppAs(teacher, `classes/${yogaClass.id}`);
    await pressButton('Enrollments');

    await pressButton('Waitlist');

    expect(await screen.findByText('Noor Rahman')).toBeOnTheScreen();
  });
});
