import { describe, expect, it } from 'vitest';
import {
  createTestClass,
  createTestDraft,
  ONLINE_CLASS_FIELDS,
} from '../support/class-factories.js';
import { advanceTime } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

describe('GET /me/venues', () => {
  it('lists each address once with its latest pin, the most recent first', async () => {
    const teacher = await createTestTeacher();
    for (const [address, lat] of [
      ['studio one', 38.1],
      ['The Park', 38.2],
      ['Studio One', 38.3],
    ]) {
      advanceTime({ minutes: 1 });
      await createTestClass(teacher, { address, lat });
    }

    expect((await teacher.api.get('/me/venues')).body.items).toMatchObject([
      { address: 'Studio One', lat: 38.3, timeZone: 'Europe/Lisbon' },
      { address: 'The Park', lat: 38.2 },
    ]);
  });

  it("omits drafts, online classes and other teachers' classes", async () => {
    const teacher = await createTestTeacher();
    await createTestDraft(teacher);
    await createTestClass(teacher, ONLINE_CLASS_FIELDS);
    await createTestClass(await createTestTeacher());

    expect((await teacher.api.get('/me/venues')).body.items).toEqual([]);
  });
});
