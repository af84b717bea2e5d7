import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/auth/session-service.js';
import { routes } from '../../src/routes.js';
import { ONLINE_CLASS_FIELDS } from '../support/class-factories.js';
import { server } from '../support/test-server.js';
import { createTestTeacher } from '../support/user-factories.js';
import { createAccessFixture, PRIVATE_MESSAGE } from './access-fixture.js';
import { STATUSES_BY_OPERATION } from './access-table.js';
import { buildInput, operations, sendOperation } from './openapi-operations.js';

/** Reads come first and deletions last, so that each operation still finds its resource. */
const ORDERED_OPERATIONS = ['get', 'patch', 'put', 'post', 'delete'].flatMap((method) =>
  operations.filter((operation) => operation.method === method),
);

/** Returns [operationId, response] pairs. An operation can end its session, so each gets a new token. */
async function callEveryOperation({ sampleValues }, createToken?: () => Promise<string>) {
  const responses = [];
  for (const operation of ORDERED_OPERATIONS) {
    const input = buildInput(operation, sampleValues);
    responses.push([
      operation.operationId,
      await sendOperation(operation, input, await createToken?.()),
    ]);
  }
  return responses;
}

/** The user teaches, so that `teacher_required` cannot hide a missing ownership check. */
async function createUnrelatedUserToken() {
  return (await createTestTeacher()).token;
}

function listLeaks(responses, privateValues: string[]) {
  return responses.flatMap(([operationId, { text = '' }]) =>
    privateValues
      .filter((value) => text.includes(value))
      .map((value) => `${operationId}: ${value}`),
  );
}

describe('the access table', () => {
  it('has a row for every operation in openapi.json and every route', () => {
    const contracts = [...operations, ...routes.map(({ contract }) => contract)];

    expect(new Set(Object.keys(STATUSES_BY_OPERATION))).toEqual(
      new Set(contracts.map(({ operationId }) => operationId)),
    );
  });
});

describe.each([
  { caller: 'an anonymous caller', columnIndex: 0, createToken: undefined },
  { caller: 'an unrelated user', columnIndex: 1, createToken: createUnrelatedUserToken },
])('$caller', ({ columnIndex, createToken }) => {
  it('gets the status in the access table from every operation', async () => {
    const responses = await callEveryOperation(await createAccessFixture(), createToken);

    for (const [operationId, { status }] of responses) {
      expect.soft(status, operationId).toBe(STATUSES_BY_OPERATION[operationId]?.[columnIndex]);
    }
  });

  it("receives nobody's email, home coordinates, payout ids, meeting link or message", async () => {
    const fixture = await createAccessFixture();
    const privateValues = [
      ...fixture.teacher.privateValues,
      ...fixture.student.privateValues,
      ONLINE_CLASS_FIELDS.meetingUrl,
      PRIVATE_MESSAGE,
    ];

    const responses = await callEveryOperation(fixture, createToken);

    expect(listLeaks(responses, privateValues)).toEqual([]);
  });
});

describe.each([
  ['student', 'teacher'],
  ['teacher', 'student'],
])("a booking's %s", (callerRole, otherRole) => {
  it(`receives their own private values and none of the ${otherRole}'s`, async () => {
    const fixture = await createAccessFixture();
    const caller = fixture[callerRole];

    const responses = await callEveryOperation(fixture, () =>
      createSession(server.pool, caller.id),
    );

    expect(listLeaks(responses, caller.privateValues)).toContain(`getMe: ${caller.email}`);
    expect(listLeaks(responses, fixture[otherRole].privateValues)).toEqual([]);
  });
});
