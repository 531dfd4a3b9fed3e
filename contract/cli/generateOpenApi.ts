import { writeFileSync } from 'node:fs';

import { buildOpenApiDocument, OPENAPI_FILE_URL } from './buildOpenApiDocument.ts';

writeFileSync(OPENAPI_FILE_URL, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
console.log('Wrote contract/openapi.json');
