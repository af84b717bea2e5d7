import { updateSeatOffers } from '../../src/classes/seat-offer-service.js';
import { executeStatement } from '../../src/database/queries.js';
import { insertWaitlistEntry } from '../../src/waitlist/waitlist-repository.js';
import { MAYA, OTHER_STUDENTS } from './demo-people.js';
import type { InsertedClass } from './insert-demo-class.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

/** Bookings take students from the start of OTHER_STUDENTS, so waitlists take them from its end. */
const WAITLISTS = [
  { title: 'Rooftop Sunset Flow', offerCount: 0, students: [...OTHER_STUDENTS.slice(-1), MAYA] },
  { title: 'Candlelight Yin', offerCount: 1, students: [MAYA] },
  { title: 'Slow Evening Yin', offerCount: 0, students: OTHER_STUDENTS.slice(-3) },
];

/** Each waitlist belongs to the next date of its class, whose capacity is lowered to fill it. */
export async function insertDemoWaitlists(
  context: DemoContext,
  classes: InsertedClass[],
): Promise<void> {
  const { transaction, now } = context;
  for (const { title, offerCount, students } of WAITLISTS) {
    const classId = classes.find(
      ({ yogaClass }) => yogaClass.title === title && yogaClass.startsAt > now,
    )?.yogaClass.id;
    if (!classId) throw new Error(`No upcoming demo class has the title "${title}"`);
    await executeStatement(
      transaction,
      'UPDATE classes SET capacity = enrolled_count + $2 WHERE id = $1',
      [classId, offerCount],
    );
    for (const student of students) {
      await insertWaitlistEntry(transaction, classId, await findOrInsertDemoUser(context, student));
    }
    await updateSeatOffers(transaction, [classId]);
  }
}
