import { describe, expect, it } from 'vitest';
import { createTestClass, fetchClass } from '../support/class-factories.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const DETAILS = { level: 'beginner', language: 'Português', whatToBring: 'A mat and water' };
const EMPTY_DETAILS = { level: null, language: '', whatToBring: '' };

describe('level, language and whatToBring', () => {
  it('are returned to a student', async () => {
    const yogaClass = await createTestClass(await createTestTeacher(), DETAILS);

    expect(await fetchClass(await createTestStudent(), yogaClass)).toMatchObject(DETAILS);
  });

  it('are empty when omitted', async () => {
    expect(await createTestClass(await createTestTeacher())).toMatchObject(EMPTY_DETAILS);
  });

  it('can be cleared by an edit', async () => {
    const teacher = await createTestTeacher();
    const { id } = await createTestClass(teacher, DETAILS);

    const { body } = await teacher.api.patch(`/classes/${id}`).send(EMPTY_DETAILS);

    expect(body).toMatchObject(EMPTY_DETAILS);
  });
});
