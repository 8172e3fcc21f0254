import assert from 'node:assert/strict';

import express from 'express';
import supertest from 'supertest';

import { createApiValidator } from '../src/http/apiValidator.js';

const validator = createApiValidator({ validateRequests: false, validateResponses: true });

/**
 * Asserts that `body` matches the OpenAPI schema of a 200 response to `GET path`. The test server validates
 * only bodies that pass through `response.json`, which the pre-serialised ones of `sendCachedJson` do not.
 */
export async function assertResponseSchema(path, body) {
  const app = express()
    .use(validator)
    .use((_request, response) => response.json(body))
    .use((error, _request, response, _next) => response.status(500).end(error.message));
  const { status, text } = await supertest(app).get(path);
  assert.equal(status, 200, `body does not match the schema of GET ${path}: ${text}`);
}
