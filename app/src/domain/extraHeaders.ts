import { z } from 'zod';

import type { Credentials, ExtraHeader } from './credentials';

export const MAX_EXTRA_HEADER_COUNT = 10;

const MAX_NAME_LENGTH = 100;
const MAX_VALUE_LENGTH = 4096;

/** The `token` production of RFC 9110. */
const HEADER_NAME_PATTERN = /^[!#$%&'*+.^_`|~\w-]*$/;

/** Set by the app or by the platform's HTTP client. */
const RESERVED_HEADER_NAMES = [
  'accept-encoding',
  'authorization',
  'connection',
  'content-encoding',
  'content-length',
  'content-type',
  'expect',
  'host',
  'keep-alive',
  'te',
  'trailer',
  'transfer-encoding',
  'upgrade',
];

const nameSchema = z
  .string()
  .transform((input) => input.trim().replace(/\s*:$/, ''))
  .pipe(
    z
      .string()
      .min(1, 'Enter the name of the header.')
      .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters.`)
      .regex(HEADER_NAME_PATTERN, 'Use letters, digits and hyphens, without spaces.')
      .refine(
        (name) => !RESERVED_HEADER_NAMES.includes(name.toLowerCase()),
        'The app sets this header itself.',
      ),
  );

const valueSchema = z
  .string()
  .trim()
  .min(1, 'Enter the value of the header.')
  .max(MAX_VALUE_LENGTH, `A value can have at most ${MAX_VALUE_LENGTH} characters.`)
  .regex(/^[ -~]*$/, 'Use English letters, digits and punctuation, on one line.');

export const extraHeadersSchema = z
  .array(z.object({ name: nameSchema, value: valueSchema }))
  .max(MAX_EXTRA_HEADER_COUNT, `You can add at most ${MAX_EXTRA_HEADER_COUNT} headers.`)
  .superRefine((headers, context) => {
    const names = headers.map((header) => header.name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) < index) {
        const message = 'This header is already in the list.';
        context.addIssue({ code: 'custom', path: [index, 'name'], message });
      }
    });
  });

/** Removes the headers that were saved for another origin, and keeps newly entered ones. */
export function removeForeignHeaders(
  headers: ExtraHeader[],
  origin: string,
  saved: Credentials | null,
): ExtraHeader[] {
  if (saved === null || saved.origin === origin) {
    return headers;
  }
  const savedValues = saved.extraHeaders.map((header) => header.value);
  return headers.filter((header) => !savedValues.includes(header.value));
}
