import { screen } from '@testing-library/react-native';
import { createBookedClass } from '../support/factories';
import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';
import { openHub } from '../support/navigation';
import { advanceTime, renderAppAs } from '../support/renderApp';

async function createPastBooking() {
  const { teacher, student, booking } = await createBookedClass({ durationMin: 90 });
  await advanceTime({ days: 5 });
  return { teacher, student, booking };
}

async function createReviewedBooking() {
  const { teacher, student, booking } = await createPastBooking();
  await student.api.post(`/bookings/${booking.id}/reviews`, { rating: 4, text: 'Lovely light.' });
  return { teacher, student };
}

async function openPastBookings({ student }) {
  await openHub(student);
  await pressTab('Past');
}

describe('Past', () => {
  it('shows the practice summary', async () => {
    await openPastBookings(await createPastBooking());

    expect(await screen.findByLabelText('1.5 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 week in a row')).toBeOnTheScreen();
  });

  it('opens the teacher on "Book again" for a class with no series', async () => {
    await openPastBookings(await createPastBooking());

    await pressButton('Book again: Golden Hour Hatha');

    expect(await screen.findByText('Upcoming classes')).toBeOnTheScreen();
  });
});

describe('reviews', () => {
  it('posts a review and returns to Past', async () => {
    await openPastBookings(await createPastBooking());
    await pressButton('Review: Golden Hour Hatha');

    await pressControl('radio', '5 stars');
    await pressButton('Post review');

    expect(await screen.findByText('You rated 5')).toBeOnTheScreen();
  });

  it('requires a rating', async () => {
    await openPastBookings(await createPastBooking());
    await pressButton('Review: Golden Hour Hatha');

    await pressButton('Post review');

    expect(await screen.findByText('Choose 1 to 5 stars')).toBeOnTheScreen();
  });

  it('shows the edited text when the review is opened again', async () => {
    await openPastBookings(await createReviewedBooking());
    await pressButton('You rated 4: Golden Hour Hatha');
    await enterText('Comment (optional)', 'Calm and clear.');
    await pressButton('Save review');
    await screen.findByText('Review updated');

    await pressButton('You rated 4: Golden Hour Hatha');

    expect(await screen.findByDisplayValue('Calm and clear.')).toBeOnTheScreen();
  });

  it('deletes a review after confirmation', async () => {
    await openPastBookings(await createReviewedBooking());
    await pressButton('You rated 4: Golden Hour Hatha');

    await pressButton('Delete review');
    await pressButton('Yes, delete it');

    expect(await screen.findByLabelText('Review: Golden Hour Hatha')).toBeOnTheScreen();
  });

  it("shows the teacher's reply under the review", async () => {
    const { teacher } = await createReviewedBooking();
    renderAppAs(teacher, `teachers/${teacher.id}`);
    await pressButton('Rated 4.0 from 1 review');

    await pressButton('Reply to Maya');
    await enterText('Your reply', 'Thank you, Maya!');
    await pressButton('Post reply');

    expect(await screen.findByText('Thank you, Maya!')).toBeOnTheScreen();
  });
});
