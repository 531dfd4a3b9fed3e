import type { HttpResponse } from '../../../src/domain/requestResult';

export type Reply = {
  response: (Partial<HttpResponse> & { status: number }) | 'timeout' | 'network_error';
  /** Whether the server keeps the request's items. */
  isStored?: boolean;
  /** Whether the app may mark the items as sent. */
  isConfirmation?: boolean;
  /** Whether the app may mark the items as failed. */
  rejects?: 'always' | 'single_item' | 'isolated_item' | 'uncompressed';
};

const HTML_HEADERS = { 'content-type': 'text/html' };

function buildConfirmation(response: Reply['response']): Reply {
  return { response, isStored: true, isConfirmation: true };
}

export const CONFIRMATIONS = {
  '204': buildConfirmation({ status: 204 }),
  '201 JSON': buildConfirmation({ status: 201, bodyText: '{"ok":true}' }),
  '200 text': buildConfirmation({ status: 200, headers: HTML_HEADERS, bodyText: 'OK' }),
};

/** After these, the items stay pending. */
export const TEMPORARY_FAILURES = {
  '200 HTML': {
    response: { status: 200, headers: HTML_HEADERS, bodyText: '<!doctype html><p>Sign in' },
  },
  '302': { response: { status: 302, headers: { location: '/login' } } },
  '401': { response: { status: 401 } },
  '403': { response: { status: 403 } },
  '408': { response: { status: 408 } },
  '429': { response: { status: 429, headers: { 'retry-after': '86400' } } },
  '500': { response: { status: 500 } },
  '500 after storing': { response: { status: 500 }, isStored: true },
  timeout: { response: 'timeout' },
  'timeout after storing': { response: 'timeout', isStored: true },
  'network error': { response: 'network_error' },
  'network error after storing': { response: 'network_error', isStored: true },
} satisfies Record<string, Reply>;

export const REJECTIONS = {
  '400': { response: { status: 400 }, rejects: 'isolated_item' },
  '404': { response: { status: 404 }, rejects: 'always' },
  '405': { response: { status: 405 }, rejects: 'always' },
  '409': { response: { status: 409 }, rejects: 'always' },
  '413': { response: { status: 413 }, rejects: 'single_item' },
  '415': { response: { status: 415 }, rejects: 'uncompressed' },
  '422': { response: { status: 422 }, rejects: 'isolated_item' },
} satisfies Record<string, Reply>;

export const REPLIES: Record<string, Reply> = {
  ...CONFIRMATIONS,
  ...TEMPORARY_FAILURES,
  ...REJECTIONS,
};

export type PlannedReply = {
  /** A key of `REPLIES`. */
  name: string;
  /** The number of further steps during which the request stays in flight. */
  delayStepCount: number;
  /** The number of consecutive requests that get this reply. */
  requestCount: number;
};

export type ServerPlan = { replies: PlannedReply[]; isGzipAdvertised: boolean };
