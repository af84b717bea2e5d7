import { describe, expect, it } from 'vitest';
import { insertBookingRow, insertClassRow } from '../support/row-factories.js';
import { createTestStudent, createTestTeacher, getAsStudent } from '../support/user-factories.js';

const COMPLETED_CLASS_FIELDS = { status: 'completed', startsAt: '2027-06-01T07:00:00Z' };

describe('GET /teachers/{teacherId}', () => {
  it('returns the public fields only', async () => {
    const teacher = await createTestTeacher({
      bio: 'Slow vinyasa by the sea.',
      homeCity: 'Barcelona, Spain',
      homeLat: 41.39,
      homeLng: 2.17,
      socialLinks: [{ platform: 'instagram', url: 'https://instagram.com/ines' }],
      teacherProfile: { styles: ['Yin'], yearsExperience: 9, paypalEmail: 'ines@example.com' },
    });

    expect((await getAsStudent(`/teachers/${teacher.id}`)).body).toEqual({
      id: teacher.id,
      displayName: 'Inés Ferrer',
      photoUrl: null,
      rating: null,
      isFollowed: false,
      bio: 'Slow vinyasa by the sea.',
      homeCity: 'Barcelona, Spain',
      socialLinks: [{ platform: 'instagram', url: 'https://instagram.com/ines' }],
      styles: ['Yin'],
      yearsExperience: 9,
      upcomingClassCount: 0,
      classesTaughtCount: 0,
      studentsServedCount: 0,
    });
  });

  it('counts published classes as upcoming and completed classes as taught', async () => {
    const teacher = await createTestTeacher();
    for (const status of ['draft', 'published', 'cancelled', 'completed', 'completed']) {
      await insertClassRow(teacher, { status });
    }

    const response = await getAsStudent(`/teachers/${teacher.id}`);

    expect(response.body).toMatchObject({ upcomingClassCount: 1, classesTaughtCount: 2 });
  });

  it.each([
    [1, 'confirmed', 'completed'],
    [1, 'attended', 'completed'],
    [0, 'no_show', 'completed'],
    [0, 'cancelled', 'completed'],
    [0, 'confirmed', 'published'],
  ])(
    'counts %i students served for a %s booking of a %s class',
    async (expectedCount, bookingStatus, classStatus) => {
      const teacher = await createTestTeacher();
      const bookedClass = await insertClassRow(teacher, { status: classStatus });
      await insertBookingRow(bookedClass, await createTestStudent(), { status: bookingStatus });

      const response = await getAsStudent(`/teachers/${teacher.id}`);

      expect(response.body.studentsServedCount).toBe(expectedCount);
    },
  );

  it('counts a returning student once', async () => {
    const teacher = await createTestTeacher();
    const student = await createTestStudent();
    for (const status of ['confirmed', 'attended']) {
      await insertBookingRow(await insertClassRow(teacher, COMPLETED_CLASS_FIELDS), student, {
        status,
      });
    }

    expect((await getAsStudent(`/teachers/${teacher.id}`)).body.studentsServedCount).toBe(1);
  });

  it('returns the profile of a former teacher who has past classes', async () => {
    const formerTeacher = await createTestStudent();
    await insertClassRow(formerTeacher, COMPLETED_CLASS_FIELDS);

    expect((await getAsStudent(`/teachers/${formerTeacher.id}`)).status).toBe(200);
  });

  it('returns 404 for a user who has never taught', async () => {
    const student = await createTestStudent();

    expect((await getAsStudent(`/teachers/${student.id}`)).status).toBe(404);
  });

  it('returns 404 for a deleted teacher', async () => {
    const teacher = await createTestTeacher();
    await teacher.api.delete('/me').expect(204);

    expect((await getAsStudent(`/teachers/${teacher.id}`)).status).toBe(404);
  });
});

describe('GET /teachers/{teacherId}/classes', () => {
  it("omits drafts and other teachers' classes", async () => {
    const teacher = await createTestTeacher();
    await insertClassRow(teacher, { title: 'Published' });
    await insertClassRow(teacher, { status: 'draft' });
    await insertClassRow(await createTestTeacher());

    const response = await getAsStudent(`/teachers/${teacher.id}/classes`);

    expect(response.body.items).toMatchObject([{ title: 'Published' }]);
  });

  it('continues after the cursor', async () => {
    const teacher = await createTestTeacher();
    await insertClassRow(teacher, { title: 'First', startsAt: '2027-06-10T07:00:00Z' });
    await insertClassRow(teacher, { title: 'Second', startsAt: '2027-06-11T07:00:00Z' });
    const path = `/teachers/${teacher.id}/classes`;
    const firstPage = await getAsStudent(path, { limit: 1 });

    const secondPage = await getAsStudent(path, { limit: 1, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ title: 'Second' }], nextCursor: null });
  });
});
