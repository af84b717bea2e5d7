import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openCreateClass } from '../support/classForm';
import { createFullClass, createWaitingStudent } from '../support/communityFactories';
import {
  createBookedClass,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { pressButton, pressControl, pressTab } from '../support/interactions';
import { navigateToSettings } from '../support/navigation';
import { closeAppAfterSaving, renderApp, renderAppAs } from '../support/renderApp';

function readSavedCache() {
  return AsyncStorage.getItem('tadasa.v1.api');
}

/** Runs the app online until `savedText` is in the saved cache, then restarts it offline. */
async function restartOffline(user, savedText = 'Golden Hour Hatha') {
  const device = renderAppAs(user);
  await closeAppAfterSaving('api', savedText);
  device.setOnline(false);
  return renderApp(device);
}

describe('offline from a cold start', () => {
  it('shows the saved Discover results under the banner', async () => {
    await createTestClass();

    await restartOffline(await createTestStudent());

    expect(await screen.findByText('Golden Hour Hatha')).toBeOnTheScreen();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('opens a booked class from the hub although neither was opened online', async () => {
    const { student } = await createBookedClass({ description: 'Ring the top bell.' });
    await restartOffline(student, 'Ring the top bell.');

    await pressTab('My Space');
    await pressButton(/Next up/);

    expect(await screen.findByText('Ring the top bell.')).toBeOnTheScreen();
  });

  it('shows a waitlist entry although the hub was not opened online', async () => {
    const { yogaClass } = await createFullClass();
    await restartOffline(await createWaitingStudent(yogaClass), 'listMyWaitlistPages');

    await pressTab('My Space');

    expect(await screen.findByText('#1 in line')).toBeOnTheScreen();
  });

  it('shows the saved results of a radius after the device has moved', async () => {
    await createTestClass();
    const device = renderAppAs(await createTestStudent());
    await pressButton(/^Distance/);
    await pressControl('radio', '25 km');
    await pressButton('Show classes');
    await closeAppAfterSaving('api', '"radiusKm":25');
    device.state.position = { status: 'located', point: { lat: 38.73, lng: -9.15 } };
    device.setOnline(false);

    renderApp(device);

    expect(await screen.findByText('Golden Hour Hatha')).toBeOnTheScreen();
  });

  it('refreshes the results on reconnect', async () => {
    await createTestClass();
    const device = await restartOffline(await createTestStudent());
    await screen.findByText('Golden Hour Hatha');
    await createTestClass({ title: 'Midday Meditation' });

    device.setOnline(true);

    expect(await screen.findByText('Midday Meditation')).toBeOnTheScreen();
  });
});

describe('going offline', () => {
  it('disables Book with the reason', async () => {
    const device = renderAppAs(
      await createTestStudent(),
      `classes/${(await createTestClass()).id}`,
    );
    await screen.findByText('Book');

    device.setOnline(false);

    expect(await screen.findByText('You’re offline. Connect to book.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  it('disables Publish with the reason', async () => {
    const device = await openCreateClass(await createTestTeacher());
    await screen.findByText('Publish');

    device.setOnline(false);

    expect(
      await screen.findByText('You’re offline. Connect to save or publish.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('saved cache', () => {
  it('is emptied at sign-out', async () => {
    const student = await createTestStudent();
    await restartOffline(student, student.email);
    await navigateToSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(async () => expect(JSON.parse(await readSavedCache()).queries).toEqual({}));
  });
});
