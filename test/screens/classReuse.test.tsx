import { fireEvent, screen } from '@testing-library/react-native';
import { fetchSavedClass, openCreateClass } from '../support/classForm';
import { createBookedClass, createTestClass, createTestTeacher } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { openEnrollments } from '../support/navigation';
import { SEASIDE_CLASS } from '../support/sampleContent';

describe('reusing a class', () => {
  it('duplicates its fields with a start one week later', async () => {
    const teacher = await createTestTeacher();
    const fields = {
      priceMinor: 1800,
      level: 'advanced',
      language: 'Català',
      whatToBring: 'A mat',
    };
    await openEnrollments({ teacher, yogaClass: await createTestClass({ teacher, ...fields }) });
    await pressButton('Duplicate');
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(await fetchSavedClass(teacher)).toMatchObject({
      ...fields,
      startsAt: '2027-06-19T07:00:00.000Z',
    });
  });

  it("changes a duplicate's time zone when its pin moves to another zone", async () => {
    await openEnrollments(await createBookedClass());
    await pressButton('Duplicate');
    await screen.findByLabelText('Address');

    fireEvent.press(screen.getByTestId('map'), { lat: -8.65, lng: 115.13 });

    expect(await screen.findByText('Asia/Makassar')).toBeOnTheScreen();
  });

  it('copies the address, pin and time zone of a recent venue', async () => {
    const teacher = await createTestTeacher();
    const { address, lat, lng, city, timeZone } = await createTestClass({
      teacher,
      ...SEASIDE_CLASS,
    });
    await openCreateClass(teacher);
    await enterText('Title', 'Slow Evening Yin');
    await pressButton('Yin');
    await enterText('Price', '0');

    await pressButton(address);
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(await fetchSavedClass(teacher)).toMatchObject({ address, lat, lng, city, timeZone });
  });
});
