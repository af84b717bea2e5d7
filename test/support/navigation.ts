import { pressButton, pressTab } from './interactions';
import { renderAppAs } from './renderApp';

export async function openHub(user) {
  const device = renderAppAs(user);
  await pressTab('My Space');
  return device;
}

export async function openEnrollments({ teacher, yogaClass }) {
  renderAppAs(teacher, `classes/${yogaClass.id}`);
  await pressButton('Enrollments');
}

/** The app must already show its tabs. */
export async function navigateToSettings() {
  await pressTab('Profile');
  await pressButton('Settings');
}
