import { runModerationCommand } from '../../src/moderation/moderation-command.js';
import { server } from '../support/test-server.js';

export function runOperatorCommand(...commandArguments: string[]) {
  return runModerationCommand(server.pool, commandArguments);
}

export function postReport(reporter, subjectType: string, subject: { id: string }, fields = {}) {
  return reporter.api
    .post('/reports')
    .send({ subjectType, subjectId: subject.id, reason: 'spam', ...fields });
}

/** Returns the report's id, as the operator reads it from the list. */
export async function createTestReport(...parameters: Parameters<typeof postReport>) {
  await postReport(...parameters).expect(201);
  return (await runOperatorCommand('list')).match(/^Report (\S+)/)[1];
}

export async function removeContent(...parameters: Parameters<typeof postReport>) {
  await runOperatorCommand('remove', await createTestReport(...parameters));
}
