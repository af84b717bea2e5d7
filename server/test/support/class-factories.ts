import { server } from './test-server.js';
import type { TestUser } from './user-factories.js';

export const ONLINE_CLASS_FIELDS = {
  format: 'online',
  meetingUrl: 'https://meet.example.com/nidra',
};

/** A free, in-person class on Saturday 12 June 2027, 08:00 to 09:00 in Lisbon. */
export async function buildClassInput(fields: object = {}) {
  const { rows } = await server.pool.query("SELECT id FROM categories WHERE name = 'Hatha'");
  return {
    title: 'Golden Hour Hatha',
    description: 'A slow practice by the river.',
    categoryId: rows[0].id,
    format: 'in_person',
    startsAt: '2027-06-12T07:00:00Z',
    timeZone: 'Europe/Lisbon',
    durationMin: 60,
    capacity: 10,
    priceMinor: 0,
    currency: 'EUR',
    paymentMethods: ['cash'],
    address: 'Praça do Comércio, Lisbon',
    lat: 38.7075,
    lng: -9.1364,
    ...fields,
  };
}

export async function createTestDraft(teacher: TestUser, fields: object = {}) {
  const input = await buildClassInput(fields);
  return (await teacher.api.post('/classes').send(input).expect(201)).body;
}

/** Returns the ClassDetail of a class that was created and published through the API. */
export async function createTestClass(teacher: TestUser, fields: object = {}) {
  const draft = await createTestDraft(teacher, fields);
  return (await teacher.api.post(`/classes/${draft.id}/publish`).expect(200)).body;
}

export async function fetchClass(user: TestUser, { id }: { id: string }) {
  return (await user.api.get(`/classes/${id}`).expect(200)).body;
}
