import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { pressButton } from '../support/interactions';
import { advanceTime, renderAppAs } from '../support/renderApp';

async function openTeacher({ id }) {
  return renderAppAs(await createTestStudent(), `teachers/${id}`);
}

describe('Teacher Profile', () => {
  it('opens from Class Detail with the bio, styles and years', async () => {
    const teacher = await createTestTeacher({
      bio: 'Slow flows by the sea.',
      teacherProfile: { styles: ['Kundalini'], yearsExperience: 9 },
    });
    const yogaClass = await createTestClass({ teacher });
    renderAppAs(await createTestStudent(), `classes/${yogaClass.id}`);

    await pressButton('View Inés Ferrer’s profile');

    expect(await screen.findByText('Slow flows by the sea.')).toBeOnTheScreen();
    expect(screen.getByText('Kundalini')).toBeOnTheScreen();
    expect(screen.getByLabelText('9 years teaching')).toBeOnTheScreen();
  });

  it('counts a completed class and its students', async () => {
    const yogaClass = await createTestClass();
    await Promise.all([createTestBooking(yogaClass), createTestBooking(yogaClass)]);
    await advanceTime({ days: 5 });

    await openTeacher(yogaClass.teacher);

    expect(await screen.findByLabelText('1 class taught')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 students served')).toBeOnTheScreen();
  });

  it('opens an upcoming class, which is listed with its date', async () => {
    await openTeacher((await createTestClass()).teacher);

    await pressButton(/Sat,? 12 Jun/);

    expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  it('opens a social link', async () => {
    const device = await openTeacher(
      await createTestTeacher({ socialLinks: [{ platform: 'instagram', url: '@ines' }] }),
    );

    await pressButton('Open Instagram');

    expect(device.state.openedUrls).toEqual(['https://instagram.com/ines']);
  });

  it('shows the empty state for a teacher with no upcoming class', async () => {
    await openTeacher(await createTestTeacher());

    expect(await screen.findByText('Nothing scheduled yet')).toBeOnTheScreen();
  });

  it('shows an error for an unknown teacher', async () => {
    await openTeacher({ id: randomUUID() });

    expect(await screen.findByText('We couldn’t load this teacher')).toBeOnTheScreen();
  });
});
