import { describe, expect, it } from 'vitest';
import { createTestClass } from '../support/class-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const GLOBAL_NAMES = ['Vinyasa', 'Hatha', 'Meditation', 'Yin', 'Breathwork', 'Nidra', 'Ashtanga'];

async function listCategoryNames(user) {
  return (await user.api.get('/categories')).body.items.map(({ name }) => name);
}

async function postCategory(user, name) {
  return (await user.api.post('/categories').send({ name })).body;
}

describe('GET /categories', () => {
  it("lists global categories, then the caller's, then others with a published class", async () => {
    const [teacher, otherTeacher] = [await createTestTeacher(), await createTestTeacher()];
    await postCategory(teacher, 'Sound Bath');
    const publishedCategory = await postCategory(otherTeacher, 'Aerial');
    await createTestClass(otherTeacher, { categoryId: publishedCategory.id });

    expect(await listCategoryNames(teacher)).toEqual([...GLOBAL_NAMES, 'Sound Bath', 'Aerial']);
  });

  it("omits another teacher's category that has no published class", async () => {
    await postCategory(await createTestTeacher(), 'Aerial');

    expect(await listCategoryNames(await createTestStudent())).toEqual(GLOBAL_NAMES);
  });

  it('returns at most 50 categories', async () => {
    const teacher = await createTestTeacher();
    await server.pool.query(
      `INSERT INTO categories (name, normalized_name, created_by)
       SELECT 'Style ' || number, 'style ' || number, $1 FROM generate_series(1, 60) AS number`,
      [teacher.id],
    );

    expect(await listCategoryNames(teacher)).toHaveLength(50);
  });
});

describe('POST /categories', () => {
  it('returns the existing category for a name that differs in case, accents and spaces', async () => {
    const teacher = await createTestTeacher();
    const category = await postCategory(teacher, 'Yoga  Prénatal');

    expect(await postCategory(teacher, ' yoga PRENATAL ')).toEqual({
      id: category.id,
      name: 'Yoga Prénatal',
      isGlobal: false,
    });
  });

  it('returns teacher_required when isTeacher is false', async () => {
    expect((await postCategory(await createTestStudent(), 'Aerial')).code).toBe('teacher_required');
  });
});
