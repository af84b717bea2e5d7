import { describe, expect, it } from 'vitest';
import { insertClassRow } from '../support/row-factories.js';
import { createTestTeacher } from '../support/user-factories.js';

async function createTeacherWithClasses() {
  const teacher = await createTestTeacher();
  await insertClassRow(await createTestTeacher(), { title: 'By another teacher' });
  for (const [title, status, day] of [
    ['Draft', 'draft', '20'],
    ['Later', 'published', '15'],
    ['Sooner', 'published', '10'],
    ['Oldest', 'completed', '01'],
    ['Newest', 'completed', '05'],
    ['Cancelled', 'cancelled', '03'],
  ]) {
    await insertClassRow(teacher, { title, status, startsAt: `2027-06-${day}T07:00:00Z` });
  }
  return teacher;
}

const listTitles = (response) => response.body.items.map(({ title }) => title);

describe('GET /me/classes', () => {
  it.each([
    ['draft', ['Draft']],
    ['published', ['Sooner', 'Later']],
    ['past', ['Newest', 'Cancelled', 'Oldest']],
  ])('lists the %s tab as %j', async (tab, expectedTitles) => {
    const teacher = await createTeacherWithClasses();

    expect(listTitles(await teacher.api.get('/me/classes').query({ tab }))).toEqual(expectedTitles);
  });

  it.each([
    ['published', ['Later']],
    ['past', ['Cancelled', 'Oldest']],
  ])('continues the %s tab from nextCursor', async (tab, expectedTitles) => {
    const teacher = await createTeacherWithClasses();
    const { body } = await teacher.api.get('/me/classes').query({ tab, limit: 1 });

    const response = await teacher.api.get('/me/classes').query({ tab, cursor: body.nextCursor });

    expect(listTitles(response)).toEqual(expectedTitles);
  });
});

describe('GET /me/class-counts', () => {
  it("counts the caller's classes per tab", async () => {
    const teacher = await createTeacherWithClasses();

    const response = await teacher.api.get('/me/class-counts');

    expect(response.body).toEqual({ draft: 1, published: 2, past: 3 });
  });
});
