import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { coverArtNameSchema } from '../../src/share/cover-art.js';
import { createBookedClass } from '../support/booking-factories.js';
import {
  createTestClass,
  createTestDraft,
  ONLINE_CLASS_FIELDS,
} from '../support/class-factories.js';
import { cancelClass } from '../support/requests.js';
import { anonymousApi, server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

async function fetchPage(path: string, expectedStatus = 200) {
  const request = anonymousApi.get(`/share/${path}`).expect('Content-Type', /text\/html/);
  return (await request.expect(expectedStatus)).text;
}

function readPreviewTags(page: string) {
  const matches = page.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g);
  return Object.fromEntries(Array.from(matches, ([, name, content]) => [name, content]));
}

describe('GET /share/classes/{classId}', () => {
  it("has link-preview tags with absolute URLs and the time in the class's zone", async () => {
    const { id } = await createTestClass(await createTestTeacher(), { priceMinor: 1800 });

    expect(readPreviewTags(await fetchPage(`classes/${id}`))).toMatchObject({
      title: 'Golden Hour Hatha with Inés Ferrer',
      description: expect.stringMatching(/12 Jun, 08:00.*18\.00 EUR/),
      url: `${server.url}/share/classes/${id}`,
      image: `${server.url}/share/covers/sunrise`,
    });
  });

  it('links to the class in the app', async () => {
    const { id } = await createTestClass(await createTestTeacher());

    expect(await fetchPage(`classes/${id}`)).toContain(`href="tadasa://classes/${id}"`);
  });

  it('shows that a class was cancelled, without the reason', async () => {
    const teacher = await createTestTeacher();
    const { id } = await createTestClass(teacher);
    await cancelClass(teacher, { id }, 'I have the flu');

    const page = await fetchPage(`classes/${id}`);

    expect(page).toContain('This class was cancelled');
    expect(page).not.toContain('I have the flu');
  });

  it('returns 404 once the teacher has deleted the account', async () => {
    const { teacher, yogaClass } = await createBookedClass();

    await teacher.api.delete('/me').expect(204);

    expect(await fetchPage(`classes/${yogaClass.id}`, 404)).not.toContain(yogaClass.title);
  });

  it('returns the same 404 page for a draft, an unknown id and a truncated id', async () => {
    const draft = await createTestDraft(await createTestTeacher());
    const ids = [draft.id, randomUUID(), draft.id.slice(0, 20)];

    const pages = await Promise.all(ids.map((id) => fetchPage(`classes/${id}`, 404)));

    expect(new Set(pages).size).toBe(1);
  });
});

describe('GET /share/teachers/{teacherId}', () => {
  it('links to the profile in the app', async () => {
    const { id } = await createTestTeacher();

    expect(await fetchPage(`teachers/${id}`)).toContain(`href="tadasa://teachers/${id}"`);
  });

  it('lists published classes and no draft', async () => {
    const teacher = await createTestTeacher();
    await createTestClass(teacher, { title: 'Published Flow' });
    await createTestDraft(teacher, { title: 'Draft Flow' });

    expect((await fetchPage(`teachers/${teacher.id}`)).match(/\w+ Flow/g)).toEqual([
      'Published Flow',
    ]);
  });

  it('returns 404 for a user who does not teach', async () => {
    const { id } = await createTestStudent();

    expect(await fetchPage(`teachers/${id}`, 404)).not.toContain('Maya');
  });
});

describe.each(['classes', 'teachers'])('the share page of %s', (resource) => {
  const fetchResourcePage = ({ id, teacherId }) =>
    fetchPage(`${resource}/${resource === 'classes' ? id : teacherId}`);

  it('escapes markup in every text of the teacher', async () => {
    const text = `"><em>x</em>`;
    const teacher = await createTestTeacher({
      displayName: text,
      bio: text,
      homeCity: text,
      teacherProfile: { styles: [text] },
    });
    const category = (await teacher.api.post('/categories').send({ name: text })).body;
    const yogaClass = await createTestClass(teacher, {
      title: text,
      description: text,
      address: text,
      language: text,
      whatToBring: text,
      categoryId: category.id,
    });

    const page = await fetchResourcePage(yogaClass);

    expect(page).toContain('&quot;&gt;&lt;em&gt;');
    expect(page).not.toContain('<em>');
  });

  it('holds no meeting link or email address', async () => {
    const teacher = await createTestTeacher({ teacherProfile: { paypalEmail: 'pay@example.com' } });

    const page = await fetchResourcePage(await createTestClass(teacher, ONLINE_CLASS_FIELDS));

    expect(page).not.toContain('example.com');
  });
});

describe('GET /share/covers/{name}', () => {
  it.each(coverArtNameSchema.options)('returns %s as a 1200 by 630 JPEG', async (name) => {
    const { body } = await anonymousApi.get(`/share/covers/${name}`).expect(200);

    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });
});
