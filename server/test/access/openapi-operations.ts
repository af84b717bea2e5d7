import { readFile } from 'node:fs/promises';
import { anonymousApi } from '../support/test-server.js';

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));
/** Their sample values would hide the fixture's online class from the lists. */
const FILTER_NAMES = ['searchText', 'format'];

/** Follows a reference, and selects the non-null branch of a nullable schema. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

function readOperation(
  path: string,
  method: string,
  { operationId, parameters = [], requestBody },
) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const { properties = {}, required = [] } = resolveSchema(content?.schema ?? {});
  const bodyFields = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'body',
    required: required.includes(name),
    schema,
  }));
  return { operationId, path, method, contentType, fields: [...parameters, ...bodyFields] };
}

export const operations = Object.entries(document.paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) =>
    readOperation(path, method, operation),
  ),
);

/** Gives each field of the operation the sample value of its name. A required field must have one. */
export function buildInput({ operationId, fields }, sampleValues) {
  const input = { path: {}, query: {}, body: {} };
  for (const field of fields) {
    if (!field.required && FILTER_NAMES.includes(field.name)) continue;
    if (field.name in sampleValues) input[field.in][field.name] = sampleValues[field.name];
    else if (field.required) {
      throw new Error(`access-fixture.ts has no sample value for ${field.name} of ${operationId}`);
    }
  }
  return input;
}

export function sendOperation({ path, method, contentType }, input, token?: string) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(input.path[name]));
  const request = anonymousApi[method](url).query(input.query);
  if (token) request.auth(token, { type: 'bearer' });
  if (!contentType) return request;
  if (contentType !== 'multipart/form-data') return request.type(contentType).send(input.body);

  for (const [name, value] of Object.entries(input.body)) {
    if (Buffer.isBuffer(value)) request.attach(name, value, name);
    else request.field(name, String(value));
  }
  return request;
}
