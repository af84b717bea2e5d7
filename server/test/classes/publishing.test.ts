import { describe, expect, it, vi } from 'vitest';
import { createTestClass, createTestDraft, fetchClass } from '../support/class-factories.js';
import { patchClass } from '../support/requests.js';
import { server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';

async function publishNewDraft(fields, teacherProfile = {}) {
  const teacher = await createTestTeacher({ teacherProfile });
  const draft = await createTestDraft(teacher, fields);
  return teacher.api.post(`/classes/${draft.id}/publish`);
}

describe('POST /classes/{classId}/publish', () => {
  it('publishes a free class with no payment method', async () => {
    const response = await publishNewDraft({ paymentMethods: [] }, { acceptsCash: false });

    expect(response.body.status).toBe('published');
  });

  it.each([
    [{ paymentMethods: 'payment_method_required' }, { priceMinor: 2000, paymentMethods: [] }],
    [{ paymentMethods: 'card_not_set_up' }, { priceMinor: 2000, paymentMethods: ['card'] }],
    [{ paymentMethods: 'paypal_not_set_up' }, { priceMinor: 2000, paymentMethods: ['paypal'] }],
    [{ paymentMethods: 'cash_not_set_up' }, { priceMinor: 2000, paymentMethods: ['cash'] }],
    [{ lat: 'location_required' }, { format: 'retreat', lat: null, lng: null }],
    [{ meetingUrl: 'required' }, { format: 'online', meetingUrl: '' }],
    [{ startsAt: 'in_past' }, { startsAt: '2027-06-08T08:41:00Z' }],
  ])('returns the field error %j', async (expectedFieldErrors, fields) => {
    const response = await publishNewDraft(fields, { acceptsCash: false });

    expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
  });

  it('refuses a 150,000 IDR class whose only method is PayPal', async () => {
    const response = await publishNewDraft(
      { priceMinor: 15_000_000, currency: 'IDR', paymentMethods: ['paypal'] },
      { paypalEmail: 'ines@example.com' },
    );

    expect(response.body.fieldErrors).toEqual({ paymentMethods: 'paypal_currency_unsupported' });
  });

  it('offers only the selected methods that work', async () => {
    const response = await publishNewDraft({ priceMinor: 1800, paymentMethods: ['card', 'cash'] });

    expect(response.body.availablePaymentMethods).toEqual(['cash']);
  });

  it('returns the same class when the request is repeated', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);

    expect((await teacher.api.post(`/classes/${yogaClass.id}/publish`)).body).toEqual(yogaClass);
  });

  it('returns teacher_required after isTeacher is turned off', async () => {
    const teacher = await createTestTeacher();
    const draft = await createTestDraft(teacher);
    await teacher.api.patch('/me').send({ isTeacher: false });

    const response = await teacher.api.post(`/classes/${draft.id}/publish`);

    expect(response.body.code).toBe('teacher_required');
  });
});

describe('the completion job', () => {
  it.each([
    ['2027-06-12T07:59:59Z', 'published'],
    ['2027-06-12T08:00:00Z', 'completed'],
  ])('at %s leaves a class that ends at 08:00 %s', async (time, expectedStatus) => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);

    vi.setSystemTime(time);
    await server.runDueJobs();

    expect((await fetchClass(teacher, yogaClass)).status).toBe(expectedStatus);
  });

  it('follows an edit that moves the end earlier', async () => {
    const teacher = await createTestTeacher();
    const yogaClass = await createTestClass(teacher);
    await patchClass(teacher, yogaClass, { durationMin: 30 });

    vi.setSystemTime('2027-06-12T07:30:00Z');
    await server.runDueJobs();

    expect((await fetchClass(teacher, yogaClass)).status).toBe('completed');
  });
});
