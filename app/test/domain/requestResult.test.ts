import { classifyResult, classifyTestResult } from '../../src/domain/classifyResult';
import {
  classifyNetworkError,
  describeRequestResult,
  getRetryAfterMs,
  isGzipAdvertised,
} from '../../src/domain/requestResult';

const BATCH = { itemCount: 2, isCompressed: false, canIsolateRejection: true };
const SINGLE_ITEM = { ...BATCH, itemCount: 1 };

function buildResponse(status: number, { headers = {}, bodyText = '' } = {}) {
  return { kind: 'response', status, headers, bodyText } as const;
}

describe('classifyResult', () => {
  test.each([
    [201, 'confirmed'],
    [301, 'retry_later'],
    [401, 'token_refused'],
    [403, 'token_refused'],
    [408, 'retry_later'],
    [429, 'retry_later'],
    [413, 'batch_too_large'],
    [400, 'batch_rejected'],
    [422, 'batch_rejected'],
    [404, 'route_missing'],
    [405, 'route_missing'],
    [409, 'rejected'],
    [415, 'rejected'],
    [503, 'retry_later'],
  ])('classifies status %d for a batch as %s', (status, outcome) => {
    expect(classifyResult(buildResponse(status), BATCH)).toBe(outcome);
  });

  test.each([400, 413, 422])('classifies status %d for one item as rejected', (status) => {
    expect(classifyResult(buildResponse(status), SINGLE_ITEM)).toBe('rejected');
  });

  test.each([
    '<!DOCTYPE html><html></html>',
    '\ufeff\n  <HTML lang="en">',
    '<!-- portal --><html>',
    '<?xml version="1.0"?><!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0//EN">',
    '<script>location="/login"</script>',
  ])('does not take the web page %j as a confirmation', (bodyText) => {
    expect(classifyResult(buildResponse(200, { bodyText }), BATCH)).toBe('retry_later');
  });

  test.each(['{"note":"<html>"}', 'stored <b>2</b>', '<stored count="2"/>'])(
    'takes the body %j as a confirmation',
    (bodyText) => {
      expect(classifyResult(buildResponse(200, { bodyText }), BATCH)).toBe('confirmed');
    },
  );
});

describe('classifyTestResult', () => {
  test.each([204, 400, 411, 415, 422])('passes on status %d', (status) => {
    expect(classifyTestResult(buildResponse(status))).toBe('passed');
  });

  test.each([302, 404, 429, 500])('fails on status %d', (status) => {
    expect(classifyTestResult(buildResponse(status))).toBe('failed');
  });
});

describe('describeRequestResult', () => {
  test('names the target of a redirect without its credentials and query', () => {
    const headers = { location: 'https://user:secret@login.example.org/start?session=secret' };

    expect(describeRequestResult(buildResponse(302, { headers }))).toBe(
      'Redirected to login.example.org (302).',
    );
  });

  test('names the path of a relative redirect', () => {
    const headers = { location: '/login?session=secret' };

    expect(describeRequestResult(buildResponse(302, { headers }))).toBe(
      'Redirected to /login (302).',
    );
  });

  test('does not quote the response body', () => {
    const response = buildResponse(422, { bodyText: 'lat 48.2012 is invalid' });

    expect(describeRequestResult(response)).toBe('Rejected by the server (422).');
  });
});

describe('classifyNetworkError', () => {
  test.each([
    ['The certificate for this server is invalid.', 'certificate'],
    ['java.security.cert.CertPathValidatorException: Trust anchor not found', 'certificate'],
    ['A server with the specified hostname could not be found.', 'dns'],
    ['java.net.UnknownHostException: Unable to resolve host "trips.example.org"', 'dns'],
    ['Could not connect to the server.', 'connection'],
  ])('classifies %j as %s', (errorText, cause) => {
    expect(classifyNetworkError(errorText)).toBe(cause);
  });
});

describe('isGzipAdvertised', () => {
  test.each([
    ['gzip', true],
    ['br, GZIP;q=0.5', true],
    ['gzip;q=0', false],
    ['gzip; q=0.000', false],
    ['identity', false],
  ])('reads Accept-Encoding %j as %s', (value, expected) => {
    const response = buildResponse(204, { headers: { 'accept-encoding': value } });

    expect(isGzipAdvertised(response)).toBe(expected);
  });
});

describe('getRetryAfterMs', () => {
  const nowMs = Date.parse('2026-06-16T08:00:00Z');

  test.each([
    ['120', 120_000],
    ['Tue, 16 Jun 2026 08:05:00 GMT', 300_000],
    ['Tue, 16 Jun 2026 07:00:00 GMT', 0],
    ['soon', 0],
  ])('reads Retry-After %j as %d ms', (value, expectedMs) => {
    const response = buildResponse(429, { headers: { 'retry-after': value } });

    expect(getRetryAfterMs(response, nowMs)).toBe(expectedMs);
  });
});
