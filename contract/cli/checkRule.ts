import {
  isHtmlDocument,
  REQUEST_TIMEOUT_MS,
  TOLERATED_CONNECTION_TEST_STATUSES,
} from '../src/index.ts';
import type { Rule } from './contractRules.ts';
import type { Payload } from './sampleRequests.ts';

export type Target = { serverUrl: string; token: string };
export type RuleResult = { outcome: 'PASS' } | { outcome: 'WARN' | 'FAIL'; message: string };
type ServerResponse = { status: number; headers: Headers; bodyText: string };

export async function postPayload(
  url: string,
  token: string | null,
  { headers, body }: Payload,
): Promise<ServerResponse> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: token === null ? headers : { ...headers, authorization: `Bearer ${token}` },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, headers: response.headers, bodyText: await response.text() };
  } catch (error) {
    const cause = error instanceof Error && error.cause !== undefined ? error.cause : error;
    throw new Error(`No response from ${url}: ${String(cause)}`);
  }
}

function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Returns the message for a response that no rule accepts, or null. */
function findRoutingError({ status, headers, bodyText }: ServerResponse): string | null {
  if (status >= 300 && status < 400) {
    const location = headers.get('location') ?? 'no location';
    return `Received a ${status} redirect to ${location}. The app never follows a redirect: answer directly, or use the final URL.`;
  }
  if (status === 404 || status === 405) {
    return `Received ${status}. Add this POST route, or correct the path in --server-url.`;
  }
  if (isSuccess(status) && isHtmlDocument(bodyText)) {
    return `Received ${status} with an HTML page, which the app takes for a login page. Answer with an empty, JSON or plain text body.`;
  }
  return null;
}

function evaluateResponse(rule: Rule, response: ServerResponse): RuleResult {
  const routingError = findRoutingError(response);
  if (routingError !== null) {
    return { outcome: 'FAIL', message: routingError };
  }
  const { status } = response;
  const isRefused = status === 401 || status === 403;
  if (rule.expectation === 'refused' ? isRefused : isSuccess(status)) {
    return { outcome: 'PASS' };
  }
  if (isRefused) {
    return { outcome: 'FAIL', message: `Received ${status}: the server refuses --token.` };
  }
  const isTolerated =
    rule.expectation === 'connection_test' && TOLERATED_CONNECTION_TEST_STATUSES.includes(status);
  return { outcome: isTolerated ? 'WARN' : 'FAIL', message: `Received ${status}. ${rule.advice}` };
}

/** Rejects when the server does not respond. */
export async function checkRule(target: Target, rule: Rule): Promise<RuleResult> {
  const token = rule.token === undefined ? target.token : rule.token;
  for (const [index, payload] of rule.payloads.entries()) {
    const response = await postPayload(target.serverUrl + rule.path, token, payload);
    const isLastRequest = index === rule.payloads.length - 1;
    const advice = isLastRequest ? rule.advice : 'The first request failed, so none was repeated.';
    const result = evaluateResponse({ ...rule, advice }, response);
    if (result.outcome !== 'PASS') {
      return result;
    }
  }
  return { outcome: 'PASS' };
}
