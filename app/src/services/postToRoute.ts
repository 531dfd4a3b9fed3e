import { REQUEST_TIMEOUT_MS, ROUTE_PATHS } from '@trip-recorder/contract';

import type { ItemKind } from '../domain/queue';
import type { RequestBody } from '../domain/requestBodies';
import {
  classifyNetworkError,
  describeRequestResult,
  type RequestResult,
} from '../domain/requestResult';
import type { SendLogEntry } from '../domain/sendLog';
import type { ServerConfig } from '../domain/setupInput';
import type { ServiceContext } from './context';
import { TimeoutError, waitWithTimeout } from './timeouts';

export type EncodedBody = RequestBody & { isCompressed: boolean };

export type CompletedRequest = {
  result: RequestResult;
  logFields: Omit<SendLogEntry, 'id' | 'itemCount' | 'outcome'>;
};

function buildHeaders(config: ServerConfig, body: EncodedBody): Record<string, string> {
  return {
    ...Object.fromEntries(config.extraHeaders.map(({ name, value }) => [name, value])),
    Authorization: `Bearer ${config.token}`,
    'Content-Type': body.contentType,
    ...(body.isCompressed && { 'Content-Encoding': 'gzip' }),
  };
}

/** `fetch` reports the reason either in its message or in `cause`. */
function getErrorText(error: unknown): string {
  const hasCause = typeof error === 'object' && error !== null && 'cause' in error;
  return hasCause ? `${String(error)} ${getErrorText(error.cause)}` : String(error);
}

/** Starts the request before it first awaits, and never rejects. */
export async function postToRoute(
  context: ServiceContext,
  config: ServerConfig,
  kind: ItemKind,
  body: EncodedBody,
): Promise<CompletedRequest> {
  const startedAtMs = context.clock.getNowMs();
  const abortController = new AbortController();
  let result: RequestResult;
  try {
    const response = context.http.post({
      url: config.serverUrl + ROUTE_PATHS[kind],
      headers: buildHeaders(config, body),
      body: body.bytes,
      signal: abortController.signal,
    });
    result = {
      kind: 'response',
      ...(await waitWithTimeout(context, response, REQUEST_TIMEOUT_MS)),
    };
  } catch (error) {
    abortController.abort();
    result =
      error instanceof TimeoutError
        ? { kind: 'timeout' }
        : { kind: 'network_error', cause: classifyNetworkError(getErrorText(error)) };
  }
  const logFields = {
    startedAtMs,
    kind,
    byteCount: body.bytes.length,
    durationMs: Math.max(0, context.clock.getNowMs() - startedAtMs),
    httpStatus: result.kind === 'response' ? result.status : null,
    message: describeRequestResult(result),
  };
  return { result, logFields };
}
