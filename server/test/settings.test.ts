import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings, serverSettingsSchema } from '../src/settings.ts';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://user@db/trips', API_TOKEN: 'a'.repeat(32) };

function readServerSettings(overrides: object) {
  return readSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

test('uses loopback and port 8787 when HOST and PORT are blank', () => {
  const settings = readServerSettings({ HOST: '', PORT: ' ' });

  assert.deepEqual(settings, { ...REQUIRED_SETTINGS, HOST: '127.0.0.1', PORT: 8787 });
});

test('accepts a DATABASE_URL that names a Unix socket', () => {
  const DATABASE_URL = 'postgresql:///trips?host=/var/run/postgresql';

  assert.equal(readServerSettings({ DATABASE_URL }).DATABASE_URL, DATABASE_URL);
});

for (const [name, value] of [
  ['API_TOKEN', undefined],
  ['API_TOKEN', 'a'.repeat(31)],
  ['API_TOKEN', 'ä'.repeat(32)],
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db/trips'],
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
]) {
  test(`names ${name} when it is ${value}`, () => {
    assert.throws(() => readServerSettings({ [name]: value }), {
      message: new RegExp(`^${name}: `),
    });
  });
}
