import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertPhoto } from '../../src/photos/photo-repository.js';
import { buildClassInput, createTestClass, createTestDraft } from '../support/class-factories.js';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';

const LISBON_PLACE_ID = '2267057';

async function postClass(fields) {
  const teacher = await createTestTeacher();
  return teacher.api.post('/classes').send(await buildClassInput(fields));
}

function createPhoto(owner) {
  return insertPhoto(server.pool, owner.id, Buffer.from('jpeg'), new Date());
}

describe('POST /classes', () => {
  it('saves a draft that has no location, payment method or future start', async () => {
    const response = await postClass({
      priceMinor: 1800,
      paymentMethods: [],
      lat: undefined,
      lng: undefined,
      startsAt: '2027-01-01T07:00:00Z',
    });

    expect(response.body).toMatchObject({ status: 'draft', lat: null, canEdit: true });
  });

  it('returns teacher_required when isTeacher is false', async () => {
    const student = await createTestStudent();

    const response = await student.api.post('/classes').send(await buildClassInput());

    expect(response.body.code).toBe('teacher_required');
  });

  it.each([
    [{ title: 'too_short' }, { title: 'Om' }],
    [{ title: 'required' }, { title: undefined }],
    [{ description: 'too_long' }, { description: 'a'.repeat(2001) }],
    [{ categoryId: 'invalid' }, { categoryId: randomUUID() }],
    [{ timeZone: 'invalid' }, { timeZone: 'Europe/Atlantis' }],
    [{ timeZone: 'invalid' }, { timeZone: '+01:00' }],
    [{ durationMin: 'too_small' }, { durationMin: 14 }],
    [{ capacity: 'too_large' }, { capacity: 501 }],
    [{ priceMinor: 'invalid' }, { priceMinor: 2500.5, currency: 'JPY' }],
    [{ currency: 'invalid' }, { currency: 'EURO' }],
    [{ lng: 'required' }, { lng: null }],
    [{ placeId: 'invalid' }, { placeId: '0' }],
    [{ meetingUrl: 'https_required' }, { meetingUrl: 'http://meet.example.com/a' }],
    [{ meetingUrl: 'invalid_link' }, { meetingUrl: 'javascript:alert(1)' }],
  ])('returns the field error %j (case %#)', async (expectedFieldErrors, fields) => {
    expect((await postClass(fields)).body.fieldErrors).toEqual(expectedFieldErrors);
  });

  it('stores a meeting link without a scheme as https', async () => {
    const response = await postClass({ format: 'online', meetingUrl: ' meet.example.com/a ' });

    expect(response.body.meetingUrl).toBe('https://meet.example.com/a');
  });

  it('clears the location of an online class', async () => {
    const response = await postClass({ format: 'online', placeId: LISBON_PLACE_ID });

    expect(response.body).toMatchObject({ address: null, lat: null, placeId: null, city: null });
  });

  it('sets city to the gazetteer name of placeId', async () => {
    expect((await postClass({ placeId: LISBON_PLACE_ID })).body.city).toBe('Lisbon');
  });

  it('stores each payment method once, in display order', async () => {
    const response = await postClass({ paymentMethods: ['cash', 'card', 'cash'] });

    expect(response.body.paymentMethods).toEqual(['card', 'cash']);
  });

  it("uses the teacher's photo as the cover", async () => {
    const teacher = await createTestTeacher();
    const photo = await createPhoto(teacher);

    const draft = await createTestDraft(teacher, { coverPhotoId: photo.id });

    expect(draft.coverPhotoUrl).toBe(photo.url);
  });

  it("refuses another user's photo as the cover", async () => {
    const photo = await createPhoto(await createTestStudent());

    const response = await postClass({ coverPhotoId: photo.id });

    expect(response.body.fieldErrors).toEqual({ coverPhotoId: 'invalid' });
  });
});

describe('a draft', () => {
  it.each(['get', 'patch', 'delete'])('returns 404 to %s by another user', async (method) => {
    const draft = await createTestDraft(await createTestTeacher());
    const otherTeacher = await createTestTeacher();

    expect((await otherTeacher.api[method](`/classes/${draft.id}`)).status).toBe(404);
  });

  it('keeps every other field when only the description is edited', async () => {
    const teacher = await createTestTeacher();
    const draft = await createTestDraft(teacher, {
      startsAt: '2027-05-10T07:00:00+08:00',
      timeZone: 'Asia/Makassar',
    });

    const response = await teacher.api.patch(`/classes/${draft.id}`).send({ description: 'New' });

    expect(response.body).toEqual({
      ...draft,
      description: 'New',
      startsAt: '2027-05-09T23:00:00.000Z',
    });
  });
});

describe('DELETE /classes/{classId}', () => {
  it('removes a draft', async () => {
    const teacher = await createTestTeacher();
    const draft = await createTestDraft(teacher);

    await teacher.api.delete(`/classes/${draft.id}`).expect(204);

    expect((await teacher.api.get(`/classes/${draft.id}`)).status).toBe(404);
  });

  it('returns class_not_draft for a published class', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);

    const response = await teacher.api.delete(`/classes/${yogaClass.id}`);

    expect(response.body.code).toBe('class_not_draft');
  });
});
