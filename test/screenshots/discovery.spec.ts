import {
  clickButton,
  clickControl,
  fillField,
  getVisibleText,
  openApp,
  test,
} from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import {
  createTestBooking,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { SEASIDE_CLASS } from '../support/sampleContent';

const LISBON_HOME = { homeCity: 'Lisbon, Portugal', homeLat: 38.7167, homeLng: -9.1333 };
/** Title, category, start, priceMinor, lat and lng. */
const LISBON_CLASSES = [
  ['Midday Meditation', 'Meditation', '2027-06-08T11:30:00Z', 1200, 38.727, -9.1355],
  ['Golden Hour Hatha', 'Hatha', '2027-06-08T17:30:00Z', 1600, 38.7175, -9.148],
  ['Candlelight Yin', 'Yin', '2027-06-10T19:00:00Z', 1400, 38.7175, -9.148],
  ['Riverside Flow', 'Vinyasa', '2027-06-10T07:00:00Z', 2000, 38.703, -9.163],
  ['Breath and Stillness', 'Breathwork', '2027-06-11T08:00:00Z', 0, 38.7205, -9.123],
  ['Mysore Mornings', 'Ashtanga', '2027-06-12T06:00:00Z', 1500, 38.7305, -9.1655],
  ['Rooftop Vinyasa', 'Vinyasa', '2027-06-12T17:00:00Z', 1800, 38.7085, -9.132],
  ['Gentle Hatha', 'Hatha', '2027-06-13T09:00:00Z', 1400, 38.71, -9.13],
];

async function createLisbonClasses() {
  const teacher = await createTestTeacher({ displayName: 'Rita Almeida' });
  for (const [title, categoryName, startsAt, priceMinor, lat, lng] of LISBON_CLASSES) {
    const capacity = categoryName === 'Hatha' ? 3 : 14;
    await createTestBooking(
      await createTestClass({
        teacher,
        title,
        categoryName,
        startsAt,
        priceMinor,
        lat,
        lng,
        capacity,
      }),
    );
  }
}

test('Discover and its filters', async ({ page }) => {
  await createLisbonClasses();
  await createTestClass({
    teacher: await createTestTeacher({ displayName: 'Aiko Mori' }),
    title: 'Yoga Nidra for Deep Rest',
    categoryName: 'Nidra',
    format: 'online',
    startsAt: '2027-06-09T12:00:00Z',
    timeZone: 'Asia/Tokyo',
  });
  await openApp(page, await createTestStudent(LISBON_HOME));
  await captureScreen(page, 'discover', 'Midday Meditation');

  await clickButton(page, 'Filters');
  await clickButton(page, 'Vinyasa');
  await clickControl(page, 'radio', 'Retreat');
  await fillField(page, 'Max', '30');
  await clickControl(page, 'radio', '25 km');
  await captureScreen(page, 'discover-filters', 'Show classes');
  await clickButton(page, 'Show classes');
  await clickControl(page, 'radio', /^Thursday,? 10/);
  await captureScreen(page, 'discover-no-match', 'No classes match');

  await clickButton(page, 'Clear filters');
  await clickButton(page, 'Price');
  await fillField(page, 'Min', '30');
  await fillField(page, 'Max', '10');
  await clickButton(page, 'Show classes');
  await captureScreen(page, 'discover-price-error', 'Max is below Min');
  await clickButton(page, 'Close sheet');

  await clickButton(page, 'Near Lisbon');
  await fillField(page, 'Search for a city', 'Portland');
  await captureScreen(page, 'discover-city-picker', 'Portland, Maine');
});

test('Discover while loading and after a failure', async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route(/\/classes(\?|$)/, resolve));
  await openApp(page, await createTestStudent(LISBON_HOME));
  await captureScreen(page, 'discover-loading', 'Near Lisbon');
  await (await heldRoute).abort();
  await captureScreen(page, 'discover-error', 'We couldn’t load classes');
});

test('the map', async ({ page }) => {
  await createLisbonClasses();
  await openApp(page, await createTestStudent(LISBON_HOME));
  await clickControl(page, 'tab', 'Map');
  await clickButton(page, '€16, 2 classes');
  await captureScreen(page, 'map', 'Today, 18:30');
});

test('the map with location denied', async ({ page }) => {
  await createLisbonClasses();
  await page.addInitScript(() => localStorage.setItem('preview.locationDenied', 'true'));
  await openApp(page, await createTestStudent(LISBON_HOME));
  await clickControl(page, 'tab', 'Map');
  await captureScreen(page, 'map-location-denied', 'classes in this area');
});

test('no location and no home city', async ({ page }) => {
  await createLisbonClasses();
  await createTestClass({ priceMinor: 9000, currency: 'BRL', lat: -22.97, lng: -43.18 });
  await page.addInitScript(() => localStorage.setItem('preview.locationDenied', 'true'));
  await openApp(page, await createTestStudent());
  await clickButton(page, 'Filters');
  await clickControl(page, 'radio', '5 km');
  await clickButton(page, 'Show classes');
  await captureScreen(page, 'discover-no-origin', 'Where should we look?');
  await clickControl(page, 'tab', 'Map');
  await captureScreen(page, 'map-world', 'classes in this area');
});

test('Teacher Profile', async ({ page }) => {
  const teacher = await createTestTeacher({
    bio: 'I teach slow, steady vinyasa by the sea. Beginners are always welcome.',
    homeCity: 'Barcelona, Spain',
    socialLinks: [
      { platform: 'instagram', url: '@ines' },
      { platform: 'youtube', url: '@ines' },
      { platform: 'website', url: 'example.com' },
    ],
    teacherProfile: { styles: ['Vinyasa', 'Yin'], yearsExperience: 9 },
  });
  await createTestClass({ teacher, ...SEASIDE_CLASS });
  await createTestClass({
    teacher,
    title: 'Slow Evening Yin',
    categoryName: 'Yin',
    format: 'online',
    startsAt: '2027-06-14T18:00:00Z',
    priceMinor: 1000,
  });
  await createTestClass({
    teacher,
    ...SEASIDE_CLASS,
    title: 'Pyrenees Silent Weekend',
    format: 'retreat',
    startsAt: '2027-07-02T14:00:00Z',
    durationMin: 4320,
    priceMinor: 34_000,
  });
  await openApp(page, await createTestStudent(LISBON_HOME), `teachers/${teacher.id}`);
  await captureScreen(page, 'teacher-profile', /Sat,? 12 Jun$/);
  await getVisibleText(page, 'About').hover();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'teacher-profile-scrolled', 'Upcoming classes');
});

test('a new teacher', async ({ page }) => {
  const teacher = await createTestTeacher({
    displayName: 'Maria Aparecida dos Santos de Albuquerque e Castro',
  });
  await openApp(page, await createTestStudent(), `teachers/${teacher.id}`);
  await captureScreen(page, 'teacher-profile-empty', 'Nothing scheduled yet');
});
