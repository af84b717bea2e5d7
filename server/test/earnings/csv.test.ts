import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createBookedClass } from '../support/booking-factories.js';
import { createPaidBooking } from '../support/payment-factories.js';
import { createTestTeacher } from '../support/user-factories.js';

async function fetchCsv(teacher, query = {}) {
  const request = teacher.api.get('/me/earnings/csv?firstMonth=2027-06&lastMonth=2027-06');
  return (await request.query(query).expect('Content-Type', 'text/csv; charset=utf-8')).text;
}

function parseRecords(csvText, delimiter = ',') {
  return parse(csvText, { bom: true, columns: true, delimiter, record_delimiter: '\r\n' });
}

describe('GET /me/earnings/csv', () => {
  it('has one row for a paid booking', async () => {
    const { teacher, booking } = await createPaidBooking('card');

    expect(parseRecords(await fetchCsv(teacher))).toEqual([
      {
        Date: '2027-06-12',
        Class: 'Golden Hour Hatha',
        Student: 'Maya Okafor',
        Method: 'Card',
        Currency: 'EUR',
        Received: '18.00',
        Refunded: '0.00',
        'Refund due': '0.00',
        'After refunds': '18.00',
        'Cash to collect': '0.00',
        Booking: booking.id,
      },
    ]);
  });

  it('has a byte order mark and the header when the month is empty', async () => {
    expect(await fetchCsv(await createTestTeacher())).toMatch(/^\uFEFF"Date",.*"Booking"\r\n$/);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+351 Ana', "'+351 Ana"],
    ['-Ana', "'-Ana"],
    ['@ana', "'@ana"],
    ['Zoë "Zo", 森;=1', 'Zoë "Zo", 森;=1'],
  ])('writes the name and title %s as the text %s', async (name, expectedText) => {
    const { teacher, student } = await createBookedClass({ title: name });
    await student.api.patch('/me').send({ displayName: name }).expect(200);

    expect(parseRecords(await fetchCsv(teacher))).toMatchObject([
      { Class: expectedText, Student: expectedText },
    ]);
  });

  it.each([
    ['JPY', '1800'],
    ['KWD', '1.800'],
  ])('writes 1800 minor units of %s as %s', async (currency, expectedAmount) => {
    const { teacher } = await createBookedClass({ currency });

    expect(parseRecords(await fetchCsv(teacher))[0]['Cash to collect']).toBe(expectedAmount);
  });

  it('separates columns with semicolons when decimalSeparator is a comma', async () => {
    const { teacher } = await createBookedClass();

    const csvText = await fetchCsv(teacher, { decimalSeparator: ',' });

    expect(parseRecords(csvText, ';')[0]['Cash to collect']).toBe('18,00');
  });
});
