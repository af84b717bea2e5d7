import type { Pool } from 'pg';
import { runInTransaction } from '../database/queries.js';
import { createValidationError } from '../http/api-error.js';
import { isPhotoOwner } from '../photos/photo-repository.js';
import { normalizeSearchText } from '../text/normalize-search-text.js';
import {
  getUser,
  hasUpcomingClasses,
  lockUser,
  saveTeacherProfile,
  saveUser,
} from './user-repository.js';
import type { TeacherProfile, TeacherProfileChanges, User, UserChanges } from './user-schemas.js';

function assertCompleteHomePoint({ homeLat, homeLng }: User): void {
  if (homeLat === null && homeLng !== null) throw createValidationError({ homeLat: 'required' });
  if (homeLng === null && homeLat !== null) throw createValidationError({ homeLng: 'required' });
}

function removeDuplicateStyles(styles: string[]): string[] {
  const normalizedStyles = styles.map(normalizeSearchText);
  return styles.filter(
    (style, index) => normalizedStyles.indexOf(normalizeSearchText(style)) === index,
  );
}

export function updateUser(pool: Pool, userId: string, changes: UserChanges): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const user = { ...(await lockUser(transaction, userId)), ...changes };
    assertCompleteHomePoint(user);
    if (changes.photoId && !(await isPhotoOwner(transaction, changes.photoId, userId))) {
      throw createValidationError({ photoId: 'invalid' });
    }
    if (
      changes.isTeacher === false &&
      (await hasUpcomingClasses(transaction, userId, new Date()))
    ) {
      throw createValidationError({ isTeacher: 'has_upcoming_classes' });
    }
    await saveUser(transaction, user);
    return getUser(transaction, userId);
  });
}

export function updateTeacherProfile(
  pool: Pool,
  userId: string,
  changes: TeacherProfileChanges,
): Promise<TeacherProfile> {
  return runInTransaction(pool, async (transaction) => {
    const { teacherProfile } = await lockUser(transaction, userId);
    const styles = removeDuplicateStyles(changes.styles ?? teacherProfile.styles);
    const updatedProfile = { ...teacherProfile, ...changes, styles };
    await saveTeacherProfile(transaction, updatedProfile);
    return updatedProfile;
  });
}
