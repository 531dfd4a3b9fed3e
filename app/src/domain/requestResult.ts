import { isHtmlDocument, REQUEST_TIMEOUT_MS } from '@trip-recorder/contract';

import { SECOND_MS } from './time';

export type HttpResponse = {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  bodyText: string;
};

export type NetworkErrorCause = 'certificate' | 'dns' | 'connection';

export type RequestResult =
  | ({ kind: 'response' } & HttpResponse)
  | { kind: 'timeout' }
  | { kind: 'network_error'; cause: NetworkErrorCause };

const MAX_TARGET_LENGTH = 100;

const NETWORK_ERROR_MESSAGES: Record<NetworkErrorCause, string> = {
  certificate: 'The server’s certificate is not trusted or could not be checked.',
  dns: 'The server’s name could not be found.',
  connection: 'Could not connect to the server.',
};

const STATUS_MESSAGES: Record<number, string> = {
  401: 'The server refused the token',
  403: 'The server refused the token',
  404: 'The server has nothing at this address',
  405: 'The server takes no uploads at this address',
  408: 'The server stopped waiting for the upload',
  413: 'Too large for the server',
  415: 'The server does not take this format',
  429: 'The server asked to slow down',
};

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

export function isClientErrorStatus(status: number): boolean {
  return status >= 400 && status < 500;
}

/** The platforms give no error codes, so the cause is read from the error's text. */
export function classifyNetworkError(errorText: string): NetworkErrorCause {
  if (/certificate|CertPath|SSLHandshake|SSLPeerUnverified|(SSL|TLS) error/i.test(errorText)) {
    return 'certificate';
  }
  if (/UnknownHost|resolve host|hostname could not be found|getaddrinfo/i.test(errorText)) {
    return 'dns';
  }
  return 'connection';
}

/** Names the host, or the path of a relative target. The query can hold a session's secrets. */
function describeRedirect(location = ''): string {
  const [address = ''] = location.split(/[?#]/);
  const host = /^(?:https?:)?\/\/(?:[^/]*@)?([^/]+)/i.exec(address)?.[1];
  return `Redirected to ${(host ?? address).slice(0, MAX_TARGET_LENGTH) || 'another address'}`;
}

function describeResponse({ status, headers, bodyText }: HttpResponse): string {
  if (isSuccessStatus(status)) {
    return isHtmlDocument(bodyText) ? 'Got a web page instead of a confirmation' : 'Accepted';
  }
  if (status < 400) {
    return describeRedirect(headers.location);
  }
  const fallback = isClientErrorStatus(status)
    ? 'Rejected by the server'
    : 'The server had a problem';
  return STATUS_MESSAGES[status] ?? fallback;
}

/** One sentence for the user. It never quotes the response body, which can echo private data. */
export function describeRequestResult(result: RequestResult): string {
  switch (result.kind) {
    case 'response':
      return `${describeResponse(result)} (${result.status}).`;
    case 'timeout':
      return `No answer within ${REQUEST_TIMEOUT_MS / SECOND_MS} seconds.`;
    case 'network_error':
      return NETWORK_ERROR_MESSAGES[result.cause];
  }
}

/** True when the response advertises gzip for request bodies (RFC 7694). */
export function isGzipAdvertised(result: RequestResult): boolean {
  const codings = result.kind === 'response' ? (result.headers['accept-encoding'] ?? '') : '';
  return codings
    .split(',')
    .some((coding) => /^\s*gzip\s*(;\s*q=(?!0(\.0*)?\s*$).*)?$/i.test(coding));
}

/** Other software may now serve the origin, and fail to parse gzip instead of answering 415. */
export function isPossibleGzipFailure(result: RequestResult): boolean {
  const isParseFailure = result.kind === 'response' && [400, 422, 500].includes(result.status);
  return isParseFailure && !isGzipAdvertised(result);
}

/** Returns the delay that `Retry-After` asks for, in seconds or as a date, or 0 without one. */
export function getRetryAfterMs(result: RequestResult, nowMs: number): number {
  const value = result.kind === 'response' ? (result.headers['retry-after']?.trim() ?? '') : '';
  const delayMs = /^\d+(\.\d+)?$/.test(value)
    ? Number(value) * SECOND_MS
    : Date.parse(value) - nowMs;
  return delayMs > 0 ? Math.ceil(delayMs) : 0;
}
