import { clickButton, clickControl, fillField, openApp, test } from '../support/browserFixtures';
import { captureScreen } from '../support/captureScreen';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { runControlAction } from '../support/testServer';

const LONG_NAME = 'Maria Wilhelmina Fernández-Castellanos Wirawanputr';
const LONG_TITLE =
  'Fourteen Days of Silence, Breathwork and Restorative Yoga above the Rice Terrace';
const JAPANESE_NAME = '森 愛子';
const ARABIC_NAME = 'نور الهدى عبد الرحمن';

async function createExtremeClasses(enrolledCount: number) {
  const teacher = await createTestTeacher({
    displayName: LONG_NAME,
    bio: 'أعلّم اليوغا والتأمل منذ عشرين عاماً، وأرحب بالمبتدئين في كل جلسة.',
    homeCity: 'San Cristóbal de las Casas, Chiapas, Mexico',
    socialLinks: ['instagram', 'facebook', 'youtube', 'tiktok'].map((platform) => ({
      platform,
      url: '@maria',
    })),
    teacherProfile: {
      yearsExperience: 70,
      styles: ['Restorative or Therapeutic Yin', 'ヨガニドラ'],
    },
  });
  const retreat = await createTestClass({
    teacher,
    title: LONG_TITLE,
    description: '静かな山あいで、呼吸と瞑想を深める十四日間。初めての方も歓迎します。',
    categoryName: 'Restorative Sound and Movement',
    format: 'retreat',
    timeZone: 'Asia/Makassar',
    startsAt: '2027-06-11T22:00:00Z',
    durationMin: 20_160,
    capacity: 500,
    priceMinor: 1_500_000_000,
    currency: 'IDR',
    address: 'Pondok Meditasi Tegallalang Rice Terrace, Jalan Raya Tegallalang 188, Gianyar, Bali',
    lat: -8.43,
    lng: 115.28,
  });
  await createTestClass({
    teacher: await createTestTeacher({ displayName: JAPANESE_NAME }),
    title: '深い休息のための夜のヨガニドラと呼吸法、そして静かな瞑想',
    format: 'online',
    timeZone: 'Asia/Tokyo',
    priceMinor: 12_000,
    currency: 'JPY',
  });
  await createTestClass({
    teacher: await createTestTeacher({ displayName: ARABIC_NAME }),
    title: 'يوغا الصباح على شاطئ البحر للمبتدئين',
    timeZone: 'Asia/Kuwait',
    priceMinor: 5500,
    currency: 'KWD',
  });
  const names = [LONG_NAME, JAPANESE_NAME, ARABIC_NAME];
  const displayNames = Array.from(
    { length: enrolledCount },
    (_, index) => names[index % names.length],
  );
  await runControlAction('book-students', { classId: retreat.id, displayNames });
  return teacher;
}

test('extreme content, as a student', async ({ page }) => {
  await createExtremeClasses(0);
  await openApp(
    page,
    await createTestStudent({
      displayName: LONG_NAME,
      homeCity: 'Lisbon, Portugal',
      homeLat: 38.72,
      homeLng: -9.14,
    }),
  );
  await captureScreen(page, 'extreme-discover', JAPANESE_NAME, 1000);
  await clickButton(page, /Fourteen Days/);
  await captureScreen(page, 'extreme-class-detail', 'About this class', 1500);
  await clickButton(page, /^View Maria/);
  await captureScreen(page, 'extreme-teacher-profile', 'Upcoming classes', 1100);
  await clickButton(page, 'Back');
  await clickButton(page, /^Chat/);
  await fillField(page, 'Message', 'هل أحتاج إلى إحضار سجادة؟ マットは必要ですか？');
  await clickButton(page, /^Send/);
  await captureScreen(page, 'extreme-conversation', /sent$/);
  await clickButton(page, 'Back');

  await clickButton(page, 'Book');
  await captureScreen(page, 'extreme-payment-sheet', 'How would you like to pay?');
  await clickButton(page, 'Confirm booking');
  await captureScreen(page, 'extreme-confirmation', 'Bring to class', 1000);
  await clickButton(page, 'View my bookings');
  await captureScreen(page, 'extreme-hub-student', 'Next up');
  await clickControl(page, 'tab', 'Chats');
  await captureScreen(page, 'extreme-chats', 'You:');
  await clickControl(page, 'tab', 'Profile');
  await captureScreen(page, 'extreme-profile', 'Edit profile');
});

test('extreme content, as a teacher', async ({ page }) => {
  await openApp(page, await createExtremeClasses(500));
  await clickButton(page, /^Notifications/);
  await captureScreen(page, 'extreme-notifications', 'Mark all as read');
  await clickButton(page, 'Back');
  await clickControl(page, 'tab', 'My Space');
  await captureScreen(page, 'extreme-hub-teacher', '500/500 enrolled');
  await clickButton(page, /500\/500 enrolled/);
  await captureScreen(page, 'extreme-enrollments', 'still to pay', 1100);
  await clickButton(page, 'Edit class');
  await captureScreen(page, 'extreme-edit-class', 'Save changes', 2600);
});
