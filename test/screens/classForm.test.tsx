import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { fetchSavedClass, fillClassForm, openCreateClass } from '../support/classForm';
import { setDeviceLocale } from '../support/deviceLocale';
import {
  createTestBooking,
  createTestClass,
  createTestDraft,
  createTestTeacher,
} from '../support/factories';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
  pressTab,
  selectSearchOption,
} from '../support/interactions';
import { openEnrollments, openHub } from '../support/navigation';
import { delayRequests } from '../support/renderApp';

async function saveDraft(teacher) {
  await pressButton('Save draft');
  await screen.findByText('Continue editing');
  return fetchSavedClass(teacher);
}

async function openBookedClassForEditing() {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass({ teacher, priceMinor: 1800 });
  await Promise.all([createTestBooking(yogaClass), createTestBooking(yogaClass)]);
  await openEnrollments({ teacher, yogaClass });
  await pressButton('Edit class');
}

describe('Create Class', () => {
  it('keeps priceMinor at 1999 when "19,99" is saved twice with a French locale', async () => {
    setDeviceLocale({ locale: 'fr-FR' });
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    await fillClassForm({ price: '19,99' });

    const firstSave = await saveDraft(teacher);
    await pressButton(/Continue editing/);
    const secondSave = await saveDraft(teacher);

    expect([firstSave.priceMinor, secondSave.priceMinor]).toEqual([1999, 1999]);
  });

  it("keeps the wall time of the class's zone when only the description is edited", async () => {
    setDeviceLocale({ timeZone: 'Europe/Berlin' });
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    await fillClassForm();
    await pickDateOrTime('Start date', '2027-05-10');
    await pickDateOrTime('Start time', '07:00');
    await selectSearchOption('Time zone', 'Asia/Makassar');
    await saveDraft(teacher);

    await pressButton(/Continue editing/);
    await enterText('Description', 'Bring a blanket.');

    expect(screen.getByRole('button', { name: 'Start time' })).toHaveAccessibilityValue({
      text: '07:00',
    });
    expect(await saveDraft(teacher)).toMatchObject({
      description: 'Bring a blanket.',
      startsAt: '2027-05-09T23:00:00.000Z',
    });
  });

  it('refuses a time that a clock change skips', async () => {
    await openCreateClass(await createTestTeacher());
    await fillClassForm();
    await pickDateOrTime('Start date', '2028-03-26');
    await pickDateOrTime('Start time', '01:30');

    await pressButton('Publish');

    expect(await screen.findByText('The clocks skip this time on that day')).toBeOnTheScreen();
  });

  it('shows an error for each field that an empty form lacks', async () => {
    await openCreateClass(await createTestTeacher());

    await pressButton('Publish');

    expect(await screen.findByText('Use at least 3 characters')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
    expect(screen.getByText('Enter a price, or 0 for a free class')).toBeOnTheScreen();
  });

  it('publishes one class when Publish is refused and then corrected', async () => {
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    await fillClassForm({ price: '10' });
    await pressButton('Publish');
    await screen.findByText('Choose at least one payment method');

    await pressControl('checkbox', 'Cash');
    await pressButton('Publish');

    await screen.findByText('Class published');
    expect(await teacher.api.get('/me/class-counts')).toMatchObject({ draft: 0, published: 1 });
  });

  it('saves a new category', async () => {
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    await fillClassForm();

    await pressButton('New category');
    await enterText('Category name', 'Sound Bath');
    await pressButton('Add category');
    await screen.findByRole('button', { name: 'Sound Bath', selected: true });

    expect((await saveDraft(teacher)).categoryName).toBe('Sound Bath');
  });

  it('defaults the time zone from a pin that is set with no matching address', async () => {
    await openCreateClass(await createTestTeacher());

    fireEvent.press(await screen.findByTestId('map'), { lat: -8.65, lng: 115.13 });

    expect(await screen.findByText('Asia/Makassar')).toBeOnTheScreen();
  });

  it("keeps the last pin's time zone when an earlier pin's response arrives late", async () => {
    const teacher = await createTestTeacher();
    await openCreateClass(teacher);
    const map = await screen.findByTestId('map');
    const sendRequest = jest.spyOn(axios, 'request');
    delayRequests(
      ({ params }) => params?.lat === -8.65,
      () => screen.findByText('Asia/Tokyo'),
    );

    fireEvent.press(map, { lat: -8.65, lng: 115.13 });
    fireEvent.press(map, { lat: 35.68, lng: 139.69 });
    await screen.findByText('Asia/Tokyo');
    await Promise.all(sendRequest.mock.results.map(({ value }) => value));
    await fillClassForm();

    expect((await saveDraft(teacher)).timeZone).toBe('Asia/Tokyo');
  });
});

describe('Edit Class', () => {
  it('disables the price once a booking exists', async () => {
    await openBookedClassForEditing();

    expect(await screen.findByLabelText('Price')).toBeDisabled();
  });

  it('refuses a capacity below the enrolled count', async () => {
    await openBookedClassForEditing();

    await enterText('Capacity', '1');
    await pressButton('Save changes');

    expect(
      await screen.findByText('More students than this are already enrolled'),
    ).toBeOnTheScreen();
  });

  it('shows a saved change on Enrollments', async () => {
    await openBookedClassForEditing();

    await pressButton('Increase capacity');
    await pressButton('Save changes');

    expect(await screen.findByLabelText('2/11 enrolled')).toBeOnTheScreen();
  });

  it('deletes a draft after confirmation', async () => {
    const teacher = await createTestTeacher();
    await createTestDraft(teacher);
    await openHub(teacher);
    await pressTab('Drafts · 1');
    await pressButton(/Continue editing/);

    await pressButton('Delete draft');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  });
});
