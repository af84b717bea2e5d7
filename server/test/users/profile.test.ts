import { describe, expect, it } from 'vitest';
import { insertClassRow } from '../support/row-factories.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

async function patchNewUser(changes) {
  const student = await createTestStudent();
  return student.api.patch('/me').send(changes);
}

describe('PATCH /me', () => {
  it('keeps the fields that the request omits', async () => {
    const student = await createTestStudent({ displayName: 'Maya', bio: 'Early riser' });

    const response = await student.api.patch('/me').send({ displayName: '  Maya O. ' });

    expect(response.body).toMatchObject({ displayName: 'Maya O.', bio: 'Early riser' });
  });

  it('counts the length of displayName in code points', async () => {
    expect((await patchNewUser({ displayName: '🧘'.repeat(50) })).status).toBe(200);
  });

  it.each([
    [{ displayName: 'required' }, { displayName: '  ' }],
    [{ displayName: 'too_short' }, { displayName: 'M' }],
    [{ displayName: 'invalid' }, { displayName: 'Ma\0ya' }],
    [{ bio: 'too_long' }, { bio: 'a'.repeat(501) }],
    [{ homeLat: 'too_large' }, { homeLat: 91, homeLng: 0 }],
    [{ homeLng: 'required' }, { homeLat: 38.7 }],
  ])('returns the field error %j', async (expectedFieldErrors, changes) => {
    expect((await patchNewUser(changes)).body.fieldErrors).toEqual(expectedFieldErrors);
  });

  it.each([
    ['instagram', '@ines.flows', 'https://instagram.com/ines.flows'],
    ['instagram', 'ines_flows', 'https://instagram.com/ines_flows'],
    ['instagram', ' Instagram.com/ines.flows ', 'https://instagram.com/ines.flows'],
    ['facebook', 'http://www.facebook.com/ines', 'https://www.facebook.com/ines'],
    ['youtube', '@ines', 'https://youtube.com/@ines'],
    ['tiktok', '@ines', 'https://tiktok.com/@ines'],
    ['website', 'ines.example', 'https://ines.example/'],
  ])('stores the %s link %j as %s', async (platform, url, expectedUrl) => {
    const response = await patchNewUser({ socialLinks: [{ platform, url }] });

    expect(response.body.socialLinks).toEqual([{ platform, url: expectedUrl }]);
  });

  it.each([
    ['instagram', 'https://instagram.com.example.org/ines', 'wrong_platform'],
    ['website', 'javascript:alert(1)', 'invalid_link'],
    ['website', 'ines@example.com', 'invalid_link'],
    ['website', '@ines', 'invalid_link'],
  ])('refuses the %s link %j with %s', async (platform, url, expectedCode) => {
    const response = await patchNewUser({ socialLinks: [{ platform, url }] });

    expect(response.body.fieldErrors).toEqual({ 'socialLinks.0.url': expectedCode });
  });

  it('refuses to turn isTeacher off while a published class is upcoming', async () => {
    const teacher = await createTestTeacher();
    await insertClassRow(teacher);

    const response = await teacher.api.patch('/me').send({ isTeacher: false });

    expect(response.body.fieldErrors).toEqual({ isTeacher: 'has_upcoming_classes' });
  });
});

describe('PATCH /me/teacher-profile', () => {
  it('stores one of two styles that differ only in case', async () => {
    const teacher = await createTestTeacher();

    await teacher.api.patch('/me/teacher-profile').send({ styles: ['Yin', 'Hatha', 'YIN'] });

    expect((await teacher.api.get('/me')).body.teacherProfile.styles).toEqual(['Yin', 'Hatha']);
  });

  it('refuses more than 70 years of experience', async () => {
    const teacher = await createTestTeacher();

    const response = await teacher.api.patch('/me/teacher-profile').send({ yearsExperience: 71 });

    expect(response.body.fieldErrors).toEqual({ yearsExperience: 'too_large' });
  });
});
