import { isHtmlDocument, TOLERATED_CONNECTION_TEST_STATUSES } from '@trip-recorder/contract';

import {
  describeRequestResult,
  isClientErrorStatus,
  isSuccessStatus,
  type RequestResult,
} from './requestResult';

/** What a request's result means for its items and for the rest of the cycle. */
export type Outcome =
  | 'confirmed'
  | 'token_refused'
  | 'retry_later'
  | 'network_error'
  | 'batch_too_large'
  | 'batch_rejected'
  | 'compression_refused'
  | 'route_missing'
  | 'rejected';

export type RouteProblem = { code: 'server_error' | 'server_unreachable'; message: string };

export type RequestTraits = {
  itemCount: number;
  isCompressed: boolean;
  /** False once the cycle has spent its requests on isolating rejected positions. */
  canIsolateRejection: boolean;
};

function classifyClientError(status: number, request: RequestTraits): Outcome {
  const isBatch = request.itemCount > 1;
  switch (status) {
    case 401:
    case 403:
      return 'token_refused';
    case 408:
    case 429:
      return 'retry_later';
    case 404:
    case 405:
      return 'route_missing';
    case 413:
      return isBatch ? 'batch_too_large' : 'rejected';
    case 400:
    case 422:
      return isBatch && request.canIsolateRejection ? 'batch_rejected' : 'rejected';
    case 415:
      return request.isCompressed ? 'compression_refused' : 'rejected';
    default:
      return 'rejected';
  }
}

export function classifyResult(result: RequestResult, request: RequestTraits): Outcome {
  if (result.kind === 'network_error') {
    return 'network_error';
  }
  if (result.kind === 'timeout') {
    return 'retry_later';
  }
  if (isSuccessStatus(result.status) && !isHtmlDocument(result.bodyText)) {
    return 'confirmed';
  }
  return isClientErrorStatus(result.status)
    ? classifyClientError(result.status, request)
    : 'retry_later';
}

export function classifyTestResult(result: RequestResult): 'passed' | 'token_refused' | 'failed' {
  if (result.kind === 'response' && TOLERATED_CONNECTION_TEST_STATUSES.includes(result.status)) {
    return 'passed';
  }
  const request = { itemCount: 0, isCompressed: false, canIsolateRejection: false };
  const outcome = classifyResult(result, request);
  if (outcome === 'confirmed') {
    return 'passed';
  }
  return outcome === 'token_refused' ? outcome : 'failed';
}

export function buildRouteProblem(result: RequestResult): RouteProblem {
  return {
    code: result.kind === 'response' ? 'server_error' : 'server_unreachable',
    message: describeRequestResult(result),
  };
}
