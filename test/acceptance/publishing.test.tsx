import { screen } from '@testing-library/react-native';
import { fillClassForm, openCreateClass } from '../support/classForm';
import { createTestTeacher } from '../support/factories';
import { pressButton } from '../support/interactions';

it('acceptance check 2: publishing a paid class without a payment method is refused', async () => {
  const teacher = await createTestTeacher({ teacherProfile: { acceptsCash: false } });
  await openCreateClass(teacher);
  await fillClassForm({ price: '20.00' });

  await pressButton('Publish');

  expect(await screen.findByText('Choose at least one payment method')).toBeOnTheScreen();
  expect((await teacher.api.get('/classes')).items).toEqual([]);
});
