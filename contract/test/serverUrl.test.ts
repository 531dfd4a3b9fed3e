import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serverUrlSchema } from '../src/index.ts';

const NORMALIZED_URLS = [
  ['  https://trips.example.org\n', 'https://trips.example.org'],
  ['HTTPS://Trips.Example.ORG', 'https://trips.example.org'],
  ['trips.example.org', 'https://trips.example.org'],
  ['trips.example.org:8443', 'https://trips.example.org:8443'],
  ['https://trips.example.org:443/', 'https://trips.example.org'],
  ['https://example.org/Trips/api//', 'https://example.org/Trips/api'],
  ['nas:8787', 'https://nas:8787'],
];

for (const [input, expectedUrl] of NORMALIZED_URLS) {
  test(`normalizes ${JSON.stringify(input)}`, () => {
    assert.equal(serverUrlSchema.parse(input), expectedUrl);
  });
}

const LOCAL_HOSTS = [
  ...['localhost', '127.0.0.1', '[::1]', '10.0.0.2', '172.31.0.2', '192.168.1.20', '169.254.1.1'],
  ...['100.64.0.1', '[fd00::1]', '[fe80::1]', 'nas', 'nas.local', 'nas.lan', 'nas.internal'],
  'nas.home.arpa',
];

for (const host of LOCAL_HOSTS) {
  test(`allows http for the local host ${host}`, () => {
    assert.equal(serverUrlSchema.parse(`http://${host}:8787`), `http://${host}:8787`);
  });
}

const PUBLIC_HOSTS = [
  ...['example.org', '172.32.0.1', '100.128.0.1', '[2001:db8::1]', '[::ffff:203.0.113.1]'],
  ...['nas.local.example.org', '192.168.1.20.example.org', '3405803777'],
];

for (const host of PUBLIC_HOSTS) {
  test(`refuses http for the public host ${host}`, () => {
    assert.throws(() => serverUrlSchema.parse(`http://${host}`), /Plain http only works/);
  });
}

const REFUSED_URLS: [string, RegExp][] = [
  [' ', /Enter the address/],
  ['https://my server.org', /has a space/],
  ['https://bücher.example', /xn-- form/],
  ['https:/example.org', /not a web address/],
  ['https//example.org', /not a web address/],
  ['https://example..org', /not a web address/],
  ['https://example.org:99999', /not a web address/],
  ['ftp://example.org', /must start with https/],
  ['https://user:secret@example.org', /user name and password/],
  ['https://example.org/?token=1', /starts with \? or #/],
];

for (const [input, expectedMessage] of REFUSED_URLS) {
  test(`names the cause for refusing ${JSON.stringify(input)}`, () => {
    assert.throws(() => serverUrlSchema.parse(input), expectedMessage);
  });
}
