import { screen } from '@testing-library/react-native';
import { fetchSavedClass, openCreateClass } from '../support/classForm';
import { createTestClass, createTestTeacher } from '../support/factories';
import { enterText, pressButton } from '../support/interactions';
import { renderAppAs } from '../support/renderApp';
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
    const { id } = await createTestClass({ teacher, ...fields });
    renderAppAs(teacher, `classes/${id}`);

    await pressButton('Enrollments');
    await pressButton('Duplicate');
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(await fetchSavedClass(teacher)).toMatchObject({
      ...fields,
      startsAt: '2027-06-19T07:00:00.000Z',
    });
  });

  it('takes the address, pin and time zone of a recent venue', async () => {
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
