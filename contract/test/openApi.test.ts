import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildOpenApiDocument, OPENAPI_FILE_URL } from '../cli/buildOpenApiDocument.ts';

test('openapi.json equals the output of "npm run generate:openapi"', () => {
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE_URL, 'utf8')), buildOpenApiDocument());
});
