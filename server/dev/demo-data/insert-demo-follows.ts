import { subHours } from 'date-fns';
import { insertFollow } from '../../src/follows/follow-repository.js';
import { createNotifications } from '../../src/notifications/create-notifications.js';
import { INES, MAYA, RITA } from './demo-people.js';
import type { InsertedClass } from './insert-demo-class.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

const FOLLOWED_TEACHERS = [
  { teacher: RITA, publicationAgeHours: 20 },
  { teacher: INES, publicationAgeHours: 70 },
];

/** The demo student was notified of each followed teacher's last class. */
export async function insertDemoFollows(
  context: DemoContext,
  classes: InsertedClass[],
): Promise<void> {
  const { transaction, now } = context;
  const userId = await findOrInsertDemoUser(context, MAYA);
  for (const { teacher, publicationAgeHours } of FOLLOWED_TEACHERS) {
    const teacherId = await findOrInsertDemoUser(context, teacher);
    await insertFollow(transaction, userId, teacherId);
    await createNotifications(
      transaction,
      classes
        .filter(({ yogaClass, date }) => yogaClass.teacherId === teacherId && !date.isDraft)
        .slice(-1)
        .map(({ yogaClass }) => ({
          type: 'class_published',
          userId,
          classId: yogaClass.id,
          details: { classCount: 1 },
        })),
      subHours(now, publicationAgeHours),
    );
  }
}
