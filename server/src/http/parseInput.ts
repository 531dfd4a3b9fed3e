import { z } from 'zod';

import { RequestError } from './errors.ts';

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

/** Throws a 400 that names the first invalid field, or `inputName` when the whole input is. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldName = z.core.toDotPath(issue?.path ?? []) || inputName;
  throw new RequestError(400, `${fieldName}: ${issue?.message}`);
}

export function parseJson(bytes: Buffer, inputName: string): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    throw new RequestError(400, `${inputName} is not valid JSON in UTF-8`);
  }
}
