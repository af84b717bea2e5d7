import { screen, waitFor } from '@testing-library/react-native';
import { createTestClass, createTestStudent, createTestTeacher } from './factories';
import { renderApp } from './renderApp';
import { SEASIDE_CLASS } from './sampleContent';
import { createTestDevice } from './testDevice';

export const LISBON_TITLE = 'Golden Hour Hatha';
export const BARCELONA_TITLE = SEASIDE_CLASS.title;
export const ONLINE_TITLE = 'Méditation at Home';
export const BARCELONA_HOME = {
  homeCity: 'Barcelona, Catalonia, Spain',
  homeLat: 41.39,
  homeLng: 2.18,
};

/** In start order: online on 9 June for €5, Barcelona on 12 June for €18, Lisbon on 12 June, free. */
export async function createSampleClasses() {
  await Promise.all([
    createTestClass({
      teacher: await createTestTeacher({ displayName: 'Tomás Reis' }),
      title: ONLINE_TITLE,
      categoryName: 'Meditation',
      format: 'online',
      startsAt: '2027-06-09T18:00:00Z',
      priceMinor: 500,
    }),
    createTestClass(SEASIDE_CLASS),
    createTestClass({ title: LISBON_TITLE }),
  ]);
}

/** The device is in Lisbon unless `position` says otherwise. */
export async function renderAppAsStudent({ position = undefined, ...profile } = {}) {
  const { token } = await createTestStudent(profile);
  return renderApp(createTestDevice({ token, position }));
}

export function expectListedTitles(expectedTitles: string[]) {
  return waitFor(() => {
    const titles = [ONLINE_TITLE, BARCELONA_TITLE, LISBON_TITLE];
    expect(titles.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
  });
}
