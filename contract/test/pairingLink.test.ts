import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { buildPairingLink, parsePairingLink } from '../src/index.ts';

test('parses any URL and token back out of their link', () => {
  const property = fc.property(fc.webUrl(), fc.string(), (serverUrl, token) => {
    const parameters = { serverUrl, token };
    assert.deepEqual(parsePairingLink(buildPairingLink(parameters)), parameters);
  });

  fc.assert(property, { seed: 1 });
});

test('parses a link to which a scanner added upper case, a slash and a fragment', () => {
  const parameters = parsePairingLink(' TRIPRECORDER://pair/?url=nas&token=abc#x\n');

  assert.deepEqual(parameters, { serverUrl: 'nas', token: 'abc' });
});

test('returns empty strings for missing parameters', () => {
  assert.deepEqual(parsePairingLink('triprecorder://pair'), { serverUrl: '', token: '' });
});

for (const link of ['https://pair?url=nas', 'triprecorder://pairing?url=nas', 'triprecorder://']) {
  test(`returns null for ${link}`, () => {
    assert.equal(parsePairingLink(link), null);
  });
}
