import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { server } from '../support/test-server.js';
import { createTestStudent, createTestTeacher } from '../support/user-factories.js';
import { createTestReport, runOperatorCommand } from './moderation-factories.js';

function runEntryPoint(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/moderate.ts', ...commandArguments],
    { cwd: new URL('../..', import.meta.url), env: { DATABASE_URL: server.databaseUrl } },
  );
}

describe('moderate list', () => {
  it.each([
    ['an escape sequence', '\u001b[2J', '\\u001b[2J'],
    ['a C1 control', '\u009b2J', '\\u009b2J'],
    ['a line break', '\r\n', '\\r\\n'],
    ['a bidi override', '\u202e', '\\u202e'],
  ])(
    'escapes %s in the name, the content and the details',
    async (_description, control, escapedControl) => {
      const text = `a${control}b`;
      const author = await createTestTeacher({ displayName: text });
      await createTestReport(await createTestStudent(), 'user', author, { details: text });

      const output = await runOperatorCommand('list');

      expect(output).not.toContain(control);
      expect(output).toContain(`"a${escapedControl}b"`);
    },
  );
});

describe('moderate dismiss', () => {
  it("closes that report and leaves another reporter's open", async () => {
    const teacher = await createTestTeacher();
    const reportId = await createTestReport(await createTestStudent(), 'user', teacher);
    await createTestReport(await createTestStudent(), 'user', teacher);

    await runOperatorCommand('dismiss', reportId);

    const output = await runOperatorCommand('list');
    expect(output).not.toContain(reportId);
    expect(output).toContain('Open reports: 1');
  });
});

describe('moderate', () => {
  it.each(['dismiss', 'remove', 'suspend', 'reinstate'])(
    '%s names an unknown id in its error',
    async (action) => {
      const id = randomUUID();

      await expect(runOperatorCommand(action, id)).rejects.toThrow(id);
    },
  );

  it('needs no variable but DATABASE_URL', async () => {
    expect((await runEntryPoint('list')).stdout).toBe('Open reports: 0\n');
  });

  it('prints the usage and exits with code 1 for a malformed id', async () => {
    await expect(runEntryPoint('suspend', '42')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
