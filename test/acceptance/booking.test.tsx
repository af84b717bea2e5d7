import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { pressButton, pressTab } from '../support/interactions';
import { delayRequests, renderAppAs } from '../support/renderApp';

it('acceptance check 3: a free class is booked with no payment step', async () => {
  await createTestClass({ capacity: 2 });
  renderAppAs(await createTestStudent());
  await pressButton(/Golden Hour Hatha/);

  await pressButton('Book');

  expect(await screen.findByText('confirmed')).toBeOnTheScreen();
  await pressButton('Back to Discover');
  await pressButton(/Golden Hour Hatha/);
  expect(await screen.findByText('1/2 enrolled')).toBeOnTheScreen();
});

it('acceptance check 4: the later of two bookings for the last seat sees "Class just filled"', async () => {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass({ teacher, capacity: 1 });
  renderAppAs(await createTestStudent(), `classes/${yogaClass.id}`);
  delayRequests(
    ({ method }) => method === 'post',
    () => createTestBooking(yogaClass),
  );

  await pressButton('Book');

  expect(await screen.findByText('Class just filled')).toBeOnTheScreen();
  expect(await screen.findByText('1/1 enrolled')).toBeOnTheScreen();
  expect((await teacher.api.get(`/classes/${yogaClass.id}/bookings`)).items).toMatchObject([
    { status: 'confirmed' },
  ]);
});

it('acceptance check 7: a cash booking shows paid once the teacher marks it received', async () => {
  const [teacher, student] = [await createTestTeacher(), await createTestStudent()];
  await createTestBooking(await createTestClass({ teacher, priceMinor: 1800 }), { student });
  renderAppAs(teacher);
  await pressTab('My Space');
  await pressButton(/Golden Hour Hatha/);

  await pressButton('Mark cash as received');
  await screen.findByText('paid');
  screen.unmount();

  renderAppAs(student);
  await pressTab('My Space');
  expect(await screen.findByText('paid')).toBeOnTheScreen();
});

it('acceptance check 8: a booking 10 hours before the class has no Cancel button', async () => {
  const student = await createTestStudent();
  await createTestBooking(await createTestClass({ startsAt: addHours(new Date(), 10) }), {
    student,
  });
  renderAppAs(student);

  await pressTab('My Space');
  await screen.findByText('confirmed');
  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();

  await pressButton(/Golden Hour Hatha/);
  await screen.findByText('You’re booked');
  expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
});
