import { screen } from '@testing-library/react-native';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';

async function openEditProfile(user) {
  const device = renderAppAs(user);
  await pressTab('Profile');
  await pressButton('Edit profile');
  return device;
}

async function saveProfile(user) {
  await pressButton('Save');
  await screen.findByText('Profile saved');
  return user.api.get('/me');
}

describe('Edit Profile', () => {
  it('saves the selected home city with its coordinates', async () => {
    const student = await createTestStudent();
    await openEditProfile(student);

    await enterText('Home city', 'Lisboa');
    await pressButton(/^Lisbon.*Portugal/);

    expect(await saveProfile(student)).toMatchObject({
      homeCity: 'Lisbon, Portugal',
      homeLat: expect.closeTo(38.7, 0),
    });
  });

  it('asks for a selection when the typed city was not chosen from the list', async () => {
    await openEditProfile(await createTestStudent());

    await enterText('Home city', 'Portland');
    await pressButton('Save');

    expect(await screen.findByText('Choose your city from the list')).toBeOnTheScreen();
  });

  it('saves the teaching fields', async () => {
    const user = await createTestStudent();
    await openEditProfile(user);

    await pressControl('switch', 'I teach');
    await pressControl('switch', 'Cash');
    await pressButton('Add style');
    await pressButton('Yin');
    await enterText('Experience in years', '9');

    expect(await saveProfile(user)).toMatchObject({
      isTeacher: true,
      teacherProfile: { styles: ['Yin'], yearsExperience: 9, acceptsCash: true },
    });
  });

  it("shows the server's error under a social link and keeps its text", async () => {
    await openEditProfile(await createTestStudent());
    await pressButton('Instagram');

    await enterText('Instagram', 'example.com/maya');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter your @handle, or a link to this platform'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Instagram')).toHaveDisplayValue('example.com/maya');
  });

  it('refuses to turn off "I teach" with an upcoming class', async () => {
    const teacher = await createTestTeacher();
    await createTestClass({ teacher });
    await openEditProfile(teacher);

    await pressControl('switch', 'I teach');
    await pressButton('Save');

    expect(
      await screen.findByText('Cancel or finish your upcoming classes first'),
    ).toBeOnTheScreen();
  });

  it('explains a denied camera', async () => {
    const device = await openEditProfile(await createTestStudent());
    device.adapters.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');

    expect(await screen.findByText('Tadasa can’t use your camera')).toBeOnTheScreen();
  });

  it('returns to an edited form that a later screen would have closed', async () => {
    const device = await openEditProfile(await createTestStudent());
    await enterText('Bio', 'Night owl');
    device.receiveUrl('tadasa://notifications');

    await pressButton('Find a class');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Night owl');
  });

  it('leaves an edited form only after confirmation', async () => {
    await openEditProfile(await createTestStudent({ bio: 'Early riser' }));
    await enterText('Bio', 'Night owl');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(await screen.findByText('Early riser')).toBeOnTheScreen();
  });
});
