import { readFile } from 'node:fs/promises';
import path from 'node:path';

export function getSampleFilePath(relativePath: string): string {
  return path.join(__dirname, '../samplePhotos/images', relativePath);
}

export async function readSampleFile(relativePath: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(getSampleFilePath(relativePath)));
}
