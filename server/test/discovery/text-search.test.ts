import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/queries.js';
import { repeatConcurrently, waitForBlockedStatement } from '../support/concurrency.js';
import { insertClassRow } from '../support/row-factories.js';
import { server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

async function searchTitles(user, searchText, query = {}) {
  const response = await user.api.get('/classes').query({ searchText, ...query });
  return response.body.items.map((item) => item.title);
}

describe('GET /classes?searchText', () => {
  it.each([
    ['  GOLDEN   hatha ', 'Golden Hour Hatha'],
    ['meditacao', 'Meditação guiada'],
    ['méditation', 'Meditation'],
    ['yoga', 'Rückenyoga'],
    ['strasse', 'Yoga an der Straße'],
    ['ЙОГА', 'Утренняя йога'],
    ['γιογκα', 'Γιόγκα'],
    ['禅', '朝の坐禅会'],
    ['瞑想', '初心者のための瞑想クラス'],
    ['ﾖｶﾞ', '朝ヨガ'],
    ['요가', '아침요가'],
    ['100%', '100% Yin'],
    ['a_b', 'Plan a_b'],
    ['\\', 'Yin \\ Yang'],
    ['women’s', "Women's Circle"],
    ['(a|b) & !c:*', 'Flow (a|b) & !c:*'],
    ['🧘', 'Flow🧘'],
  ])('finds %j in %j', async (searchText, title) => {
    const teacher = await createTestTeacher();
    await insertClassRow(teacher, { title });
    await insertClassRow(teacher, { title: 'Unrelated' });

    expect(await searchTitles(teacher, searchText)).toEqual([title]);
  });

  it.each(['%', '_', 'g_lden', 'golden%hatha', 'golden yin', 'ヨカ'])(
    'finds nothing for %j',
    async (searchText) => {
      const teacher = await createTestTeacher();
      await insertClassRow(teacher, { title: 'Golden Hour Hatha ヨガ' });

      expect(await searchTitles(teacher, searchText)).toEqual([]);
    },
  );

  it('lists every class for a blank text', async () => {
    const teacher = await createTestTeacher();
    await insertClassRow(teacher);

    expect(await searchTitles(teacher, '  ')).toHaveLength(1);
  });

  it("matches words from both the title and the teacher's name", async () => {
    const teacher = await createTestTeacher({ displayName: 'Inés Ferrer' });
    await insertClassRow(teacher, { title: 'Slow Yin' });

    expect(await searchTitles(teacher, 'ines yin')).toEqual(['Slow Yin']);
  });

  it('finds a class that starts after more classes than the first query scans', async () => {
    const teacher = await createTestTeacher();
    await repeatConcurrently(410, () => insertClassRow(teacher));
    await insertClassRow(teacher, { title: 'Kirtan', startsAt: '2027-09-01T07:00:00Z' });

    expect(await searchTitles(teacher, 'kirtan', { limit: 1 })).toEqual(['Kirtan']);
  });

  it.each([
    ['Almeida', 1],
    ['Ferrer', 0],
  ])('for %s finds %i classes after a rename to Almeida', async (searchText, expectedCount) => {
    const teacher = await createTestTeacher({ displayName: 'Inés Ferrer' });
    await insertClassRow(teacher);

    await teacher.api.patch('/me').send({ displayName: 'Inés Almeida' });

    expect(await searchTitles(teacher, searchText)).toHaveLength(expectedCount);
  });

  it('finds a class by the new name when it was published during the rename', async () => {
    const teacher = await createTestTeacher();

    const { insertion } = await runInTransaction(server.pool, async (transaction) => {
      await transaction.query("UPDATE users SET normalized_display_name = 'almeida'");
      const insertion = insertClassRow(teacher);
      await waitForBlockedStatement();
      return { insertion };
    });
    await insertion;

    expect(await searchTitles(teacher, 'almeida')).toHaveLength(1);
  });
});
