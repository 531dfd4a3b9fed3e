import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tokenSchema } from '../src/index.ts';

for (const input of ['Ab+/=1', ' Ab+/=1\r\n', 'Bearer Ab+/=1', ' bearer   Ab+/=1 ']) {
  test(`extracts the token from ${JSON.stringify(input)}`, () => {
    assert.equal(tokenSchema.parse(input), 'Ab+/=1');
  });
}

test('keeps a token that only starts with the letters of "Bearer"', () => {
  assert.equal(tokenSchema.parse('bearer123'), 'bearer123');
});

const REFUSED_TOKENS: [string, string, RegExp][] = [
  ['a blank token', ' ', /Enter the token/],
  ['the prefix alone', 'Bearer ', /Enter the token/],
  ['an inner line break', 'abc\r\nX-Header:1', /space or line break/],
  ['a character outside ASCII', 'abc…', /English letters/],
  ['4097 characters', 'a'.repeat(4097), /at most 4096/],
];

for (const [description, input, expectedMessage] of REFUSED_TOKENS) {
  test(`names the cause for refusing ${description}`, () => {
    assert.throws(() => tokenSchema.parse(input), expectedMessage);
  });
}
