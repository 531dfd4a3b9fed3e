import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { Busboy } from '@fastify/busboy';

export type FilePart = { fileName: string; contentType: string; bytes: Buffer };

/** A JSON part is parsed, another field stays text, and a file becomes a `FilePart`. */
async function decodeMultipart(bytes: Buffer, contentType: string) {
  const parts: [string, unknown][] = [];
  const parser = new Busboy({ headers: { 'content-type': contentType } });
  parser.on('field', (name, value) => {
    parts.push([name, value.startsWith('{') ? JSON.parse(value) : value]);
  });
  parser.on('file', (name, stream, fileName, _encoding, mimeType) => {
    const part = buffer(stream).then((fileBytes): FilePart => {
      return { fileName, contentType: mimeType, bytes: fileBytes };
    });
    parts.push([name, part]);
  });
  await new Promise((resolve, reject) => {
    parser.on('finish', resolve).on('error', reject).end(bytes);
  });
  return Object.fromEntries(
    await Promise.all(parts.map(async ([name, part]) => [name, await part])),
  );
}

/** Resolves to null for an empty body, and rejects when the body contradicts its headers. */
export async function decodeRequestBody(wireBytes: Buffer, headers: IncomingHttpHeaders) {
  if (wireBytes.length === 0) {
    return null;
  }
  const bytes = headers['content-encoding'] === 'gzip' ? gunzipSync(wireBytes) : wireBytes;
  const contentType = headers['content-type'] ?? '';
  return contentType.startsWith('multipart/form-data')
    ? decodeMultipart(bytes, contentType)
    : JSON.parse(bytes.toString());
}
