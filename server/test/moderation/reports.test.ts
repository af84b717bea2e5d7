import { describe, expect, it } from 'vitest';
import { createTestChat } from '../chat/chat-factories.js';
import { createTestClass, createTestDraft } from '../support/class-factories.js';
import { repeatConcurrently } from '../support/concurrency.js';
import { patchClass } from '../support/requests.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import { postReport, runOperatorCommand } from './moderation-factories.js';

function createUsers() {
  return Promise.all([createTestStudent(), createTestTeacher()]);
}

describe('POST /reports', () => {
  it('gives the operator the reason, the author, the content and the details', async () => {
    const { student, teacher } = await createTestChat();
    const message = await teacher.sendMessage('Buy my crystals');

    await postReport(student, 'message', message, { details: 'Third time' }).expect(201);

    expect(await runOperatorCommand('list')).toMatch(
      /spam.*"Inés Ferrer".*"Buy my crystals".*"Third time"/s,
    );
  });

  it('keeps the reported content after its author edits it', async () => {
    const [student, teacher] = await createUsers();
    const yogaClass = await createTestClass(teacher, { description: 'Cures everything' });
    await postReport(student, 'class', yogaClass).expect(201);

    await patchClass(teacher, yogaClass, { description: 'Gentle' }).expect(200);

    expect(await runOperatorCommand('list')).toContain('Cures everything');
  });

  it('keeps one open report when a reporter repeats it', async () => {
    const [student, teacher] = await createUsers();

    await postReport(student, 'user', teacher).expect(201);
    await postReport(student, 'user', teacher).expect(201);

    expect(await runOperatorCommand('list')).toContain('Open reports: 1');
  });

  it("returns 404 for a message of another pair's conversation", async () => {
    const { teacher } = await createTestChat();
    const message = await teacher.sendMessage('Private');

    expect((await postReport(await createTestStudent(), 'message', message)).status).toBe(404);
  });

  it('returns 404 for a draft', async () => {
    const [student, teacher] = await createUsers();

    expect((await postReport(student, 'class', await createTestDraft(teacher))).status).toBe(404);
  });

  it("returns 404 for the caller's own profile", async () => {
    const student = await createTestStudent();

    expect((await postReport(student, 'user', student)).status).toBe(404);
  });

  it('returns 429 for the 31st report of a day', async () => {
    const [student, teacher] = await createUsers();
    await repeatConcurrently(30, () => postReport(student, 'user', teacher).expect(201));

    expect((await postReport(student, 'user', teacher)).status).toBe(429);
  });

  it('stays open after its reporter deletes the account', async () => {
    const [student, teacher] = await createUsers();
    await postReport(student, 'user', teacher).expect(201);

    await student.api.delete('/me').expect(204);

    expect(await runOperatorCommand('list')).toContain('Reporter: deleted account');
  });
});
