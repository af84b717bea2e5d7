import { normalizeSearchText } from '../../src/text/normalize-search-text.js';
import { server } from './test-server.js';

const DEFAULT_CLASS_FIELDS = {
  title: 'Golden Hour Hatha',
  categoryName: 'Hatha',
  format: 'in_person',
  level: null,
  startsAt: '2027-06-12T07:00:00Z',
  timeZone: 'Europe/Lisbon',
  durationMin: 60,
  capacity: 10,
  priceMinor: 0,
  currency: 'EUR',
  lat: 38.7223,
  lng: -9.1393,
  status: 'published',
};

/** Stores a class in any state, without the publishing rules and their jobs. */
export async function insertClassRow(
  teacher: { id: string },
  overrides: Partial<typeof DEFAULT_CLASS_FIELDS> = {},
): Promise<{ id: string; categoryId: string }> {
  const fields = { ...DEFAULT_CLASS_FIELDS, ...overrides };
  const location =
    fields.format === 'online'
      ? [null, null, 'https://meet.example.com/hatha']
      : [fields.lat, fields.lng, null];
  const { rows } = await server.pool.query(
    `INSERT INTO classes (
       teacher_id, title, normalized_title, category_id, format, starts_at, time_zone, duration_min,
       capacity, price_minor, currency, status, updated_at, lat, lng, meeting_url,
       level, description, payment_methods
     )
     VALUES (
       $1, $2, $3, (SELECT id FROM categories WHERE name = $4), $5, $6, $7, $8,
       $9, $10, $11, $12, $13, $14, $15, $16,
       $17, '', '{cash}'
     )
     RETURNING id, category_id AS "categoryId"`,
    [
      teacher.id,
      fields.title,
      normalizeSearchText(fields.title),
      fields.categoryName,
      fields.format,
      fields.startsAt,
      fields.timeZone,
      fields.durationMin,
      fields.capacity,
      fields.priceMinor,
      fields.currency,
      fields.status,
      new Date(),
      ...location,
      fields.level,
    ],
  );
  return rows[0];
}

/** Stores a PayPal booking of 18.00 EUR, without its seat, payment row and notifications. */
export async function insertBookingRow(
  yogaClass: { id: string },
  student: { id: string },
  { status = 'confirmed', paymentStatus = 'paid' } = {},
): Promise<{ id: string }> {
  const { rows } = await server.pool.query(
    `INSERT INTO bookings (
       class_id, student_id, status, payment_method, payment_status, amount_minor, currency, created_at
     )
     VALUES ($1, $2, $3, 'paypal', $4, 1800, 'EUR', $5)
     RETURNING id`,
    [yogaClass.id, student.id, status, paymentStatus, new Date()],
  );
  return rows[0];
}

/** `source` is a FROM clause with its condition. */
export async function countRows(source: string) {
  return (await server.pool.query(`SELECT count(*) FROM ${source}`)).rows[0].count;
}
