import { enterText, pressButton, pressControl } from './interactions';
import { openHub } from './navigation';

export async function openCreateClass(teacher) {
  const device = await openHub(teacher);
  await pressButton('Create Class');
  return device;
}

/** Fills the fields that have no default, for an online class. */
export async function fillClassForm({ price = '0' } = {}) {
  await enterText('Title', 'Slow Evening Yin');
  await pressButton('Yin');
  await pressControl('radio', 'Online');
  await enterText('Meeting link', 'meet.example.com/yin');
  await enterText('Price', price);
}

export async function fetchSavedClass(teacher, tab = 'draft') {
  const { items } = await teacher.api.get('/me/classes', { params: { tab } });
  expect(items).toHaveLength(1);
  return teacher.api.get(`/classes/${items[0].id}`);
}
