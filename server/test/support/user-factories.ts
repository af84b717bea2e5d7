import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/session-service.js';
import { findOrInsertUser } from '../../src/users/user-repository.js';
import type { TeacherProfileChanges, UserChanges } from '../../src/users/user-schemas.js';
import { updateTeacherProfile, updateUser } from '../../src/users/user-service.js';
import { repeatConcurrently } from './concurrency.js';
import { createApiClient, server } from './test-server.js';

type UserFields = UserChanges & { email?: string };

/** Returns a signed-in user with a complete profile. `api` sends requests as that user. */
export async function createTestStudent({
  email = `${randomUUID()}@example.com`,
  ...changes
}: UserFields = {}) {
  const { userId } = await findOrInsertUser(server.pool, email, new Date());
  await updateUser(server.pool, userId, { displayName: 'Maya Okafor', ...changes });
  const token = await createSession(server.pool, userId);
  return { id: userId, email, token, api: createApiClient(token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestStudent>>;

/** The teacher accepts cash unless `teacherProfile` overrides `acceptsCash`. */
export async function createTestTeacher({
  teacherProfile,
  ...fields
}: UserFields & { teacherProfile?: TeacherProfileChanges } = {}) {
  const teacher = await createTestStudent({
    displayName: 'Inés Ferrer',
    isTeacher: true,
    ...fields,
  });
  await updateTeacherProfile(server.pool, teacher.id, { acceptsCash: true, ...teacherProfile });
  return teacher;
}

export function createTestStudents(count: number) {
  return repeatConcurrently(count, () => createTestStudent());
}

export async function getAsStudent(path: string, query: object = {}) {
  const student = await createTestStudent();
  return student.api.get(path).query(query);
}

export function getLatestSignInCode() {
  return server.sentEmails.at(-1).text.match(/\d{6}/)[0];
}
