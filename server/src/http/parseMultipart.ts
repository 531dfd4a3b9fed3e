import { Busboy } from '@fastify/busboy';

import { RequestError } from './errors.ts';

const MAX_PART_COUNT = 10;

export type Part = { name: string; chunks: Buffer[] };

function readParts(body: Buffer, contentType: string): Promise<Part[]> {
  return new Promise((resolve, reject) => {
    const parts: Part[] = [];
    // Clients differ in whether a part has a file name, so every part is read as bytes.
    new Busboy({
      headers: { 'content-type': contentType },
      isPartAFile: () => true,
      limits: { parts: MAX_PART_COUNT },
    })
      .on('file', (name, stream) => {
        const chunks: Buffer[] = [];
        parts.push({ name, chunks });
        stream.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
      })
      .on('partsLimit', () => reject(new Error(`more than ${MAX_PART_COUNT} parts`)))
      .on('error', reject)
      .on('finish', () => resolve(parts))
      .end(body);
  });
}

export async function parseMultipart(body: Buffer, contentType = ''): Promise<Part[]> {
  if (!/^multipart\/form-data\b/i.test(contentType)) {
    throw new RequestError(415, 'Content-Type must be multipart/form-data');
  }
  return readParts(body, contentType).catch((error: Error) => {
    throw new RequestError(400, `body is not valid multipart data: ${error.message}`);
  });
}

/** A repeated part is refused, because storing only one of them would lose the other. */
export function getPartBytes(parts: Part[], name: string): Buffer {
  const matches = parts.filter((part) => part.name === name);
  if (matches.length !== 1) {
    throw new RequestError(400, `${name}: expected 1 part, received ${matches.length}`);
  }
  return Buffer.concat(matches.flatMap((part) => part.chunks));
}
