import { describe, expect, it } from 'vitest';
import { connectSocket } from '../realtime/test-sockets.js';
import { createAccessFixture } from './access-fixture.js';
import { listExtremeValues, listInvalidValues } from './invalid-values.js';
import { buildInput, operations, resolveSchema, sendOperation } from './openapi-operations.js';

const JSON_CONTENT_TYPE = 'application/json';

/** A 403, a 409 or another field's error would not show that this field was validated. */
function isFieldRefused({ status, type, body }, fieldName: string) {
  if (type === 'text/html') return status === 400 || status === 404;
  const errorPaths = Object.keys(body.fieldErrors ?? { [fieldName]: body.code });
  return status === 400 && errorPaths.some((path) => path.split('.')[0] === fieldName);
}

/** Sends each value of each field in an otherwise valid request, as the owner of its resources. */
async function sendFieldValues(listValues) {
  const { teacher, sampleValues } = await createAccessFixture();
  const results = [];
  for (const operation of operations) {
    for (const field of operation.fields) {
      const isJson = field.in === 'body' && operation.contentType === JSON_CONTENT_TYPE;
      for (const value of listValues(field.schema, isJson ? 'json' : 'text')) {
        const input = buildInput(operation, sampleValues);
        input[field.in][field.name] = value;
        const response = await sendOperation(operation, input, teacher.token);
        const request = `${operation.operationId} ${field.name}=${JSON.stringify(value).slice(0, 50)}`;
        results.push({
          request,
          status: response.status,
          isRefused: isFieldRefused(response, field.name),
        });
      }
    }
  }
  return results;
}

describe('every field in openapi.json', () => {
  it('returns a 4xx for a malformed id, a NUL, a wrong type or a value past a limit', async () => {
    const results = await sendFieldValues(listInvalidValues);

    expect(results.length).toBeGreaterThan(operations.length);
    expect(results.filter(({ isRefused }) => !isRefused)).toEqual([]);
  });

  it('returns no 5xx for an extreme value of the right type', async () => {
    const results = await sendFieldValues(listExtremeValues);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('every JSON body', () => {
  it.each([
    [400, 'truncated JSON', '{"title":'],
    [400, 'an array', '[]'],
    [400, 'null', 'null'],
    [400, '40,000 nested arrays', '['.repeat(40_000) + ']'.repeat(40_000)],
    [413, 'more than 1 MB', JSON.stringify({ title: 'x'.repeat(2 ** 20) })],
  ])('returns %i for %s', async (expectedStatus, _description, body) => {
    const { teacher, sampleValues } = await createAccessFixture();

    for (const operation of operations.filter(
      ({ contentType }) => contentType === JSON_CONTENT_TYPE,
    )) {
      const input = { ...buildInput(operation, sampleValues), body };
      const { status } = await sendOperation(operation, input, teacher.token);
      expect.soft(status, operation.operationId).toBe(expectedStatus);
    }
  });
});

describe('every field of message:send', () => {
  it('acknowledges validation_failed for an invalid value', async () => {
    const { teacher, sampleValues } = await createAccessFixture();
    const { tempId, conversationId, body } = sampleValues;
    const { properties } = resolveSchema({ $ref: '#/components/schemas/OutgoingMessage' });
    const socket = await connectSocket(teacher);

    for (const [name, schema] of Object.entries(properties)) {
      for (const value of listInvalidValues(schema, 'json')) {
        const { code } = await socket.emitWithAck('message:send', {
          tempId,
          conversationId,
          body,
          [name]: value,
        });
        expect.soft(code, name).toBe('validation_failed');
      }
    }
  });
});
