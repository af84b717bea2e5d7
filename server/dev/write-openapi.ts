import { writeFile } from 'node:fs/promises';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from '../src/http/api-error.js';
import { getSuccessStatus } from '../src/http/create-router.js';
import type { Route } from '../src/http/route.js';
import { routes } from '../src/routes.js';
import { socketOperation } from './socket-operation.js';

const OUTPUT_FILE_URL = new URL('../openapi.json', import.meta.url);
const JSON_CONTENT_TYPE = 'application/json';

function createOperation({ contract, isPublic }: Route): ZodOpenApiOperationObject {
  const { operationId, summary, tags, params, query, body, response } = contract;
  const bodyContentType = contract.bodyParser?.contentType ?? JSON_CONTENT_TYPE;
  const responseContentType = contract.responseContentType ?? JSON_CONTENT_TYPE;
  return {
    operationId,
    summary,
    tags,
    security: isPublic ? [] : [{ sessionToken: [] }],
    // zod-openapi throws on a key whose value is undefined.
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: { [bodyContentType]: { schema: body } } },
    responses: {
      [getSuccessStatus(contract)]: {
        description: 'Success',
        content: response && { [responseContentType]: { schema: response } },
      },
      default: {
        description: 'Error',
        content: { [JSON_CONTENT_TYPE]: { schema: errorResponseSchema } },
      },
    },
  };
}

const paths: ZodOpenApiPathsObject = { '/socket.io/': { get: socketOperation } };
for (const route of routes) {
  const { path, method } = route.contract;
  paths[path] = { ...paths[path], [method]: createOperation(route) };
}

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Tadasa API', version: '1.0.0' },
  paths,
  components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
});
await writeFile(OUTPUT_FILE_URL, `${JSON.stringify(document, null, 2)}\n`);
