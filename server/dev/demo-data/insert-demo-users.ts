import type { Transaction } from '../../src/database/queries.js';
import { normalizeSearchText } from '../../src/text/normalize-search-text.js';
import {
  findOrInsertUser,
  getUser,
  saveTeacherProfile,
  saveUser,
} from '../../src/users/user-repository.js';
import type { DemoPerson } from './demo-people.js';

/** The state of one run of `insertDemoData`. */
export interface DemoContext {
  transaction: Transaction;
  now: Date;
  userIds: Map<DemoPerson, string>;
}

/** The first name at example.com, such as ines@example.com. */
function getDemoEmail({ displayName }: DemoPerson): string {
  return `${normalizeSearchText(displayName).replace(/ .*/, '')}@example.com`;
}

/** Returns the person's userId. */
export async function findOrInsertDemoUser(
  { transaction, now, userIds }: DemoContext,
  person: DemoPerson,
): Promise<string> {
  const knownUserId = userIds.get(person);
  if (knownUserId) return knownUserId;

  const { city, teacherProfile, ...profile } = person;
  const { userId } = await findOrInsertUser(transaction, getDemoEmail(person), now);
  const user = await getUser(transaction, userId);
  await saveUser(transaction, {
    ...user,
    ...profile,
    homeCity: city.label,
    homeLat: city.lat,
    homeLng: city.lng,
    isTeacher: teacherProfile !== undefined,
  });
  if (teacherProfile) {
    await saveTeacherProfile(transaction, {
      ...user.teacherProfile,
      ...teacherProfile,
      paypalEmail: getDemoEmail(person),
      acceptsCash: true,
    });
  }
  userIds.set(person, userId);
  return userId;
}
