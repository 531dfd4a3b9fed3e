import { z } from 'zod';

const MAX_TOKEN_LENGTH = 4096;

/** Accepts a token as people paste it. The messages are shown to the app's user. */
export const tokenSchema = z
  .string()
  .transform((input) => input.trim().replace(/^bearer(\s+|$)/i, ''))
  .pipe(
    z
      .string()
      .min(1, 'Enter the token from your server.')
      .max(MAX_TOKEN_LENGTH, `A token can have at most ${MAX_TOKEN_LENGTH} characters.`)
      .regex(/^\S*$/, 'The token has a space or line break in it. Copy it again.')
      // Android's HTTP client throws on a header value outside ASCII.
      .regex(/^[\s!-~]*$/, 'A token can only have English letters, digits and punctuation.'),
  );
