import type { ItemKind } from '../../src/domain/queue';
import type { HttpResponse } from '../../src/domain/requestResult';
import type { HttpClient, HttpRequest } from '../../src/ports/httpClient';
import type { FakeClock } from './fakeClock';

export type FakeReply =
  | number
  | (Partial<HttpResponse> & { status: number })
  /** Rejects with this error, like a network failure. */
  | Error
  /** Never answers; rejects when the request is aborted. */
  | 'hang';

export type FakeHttpClient = ReturnType<typeof createFakeHttpClient>;

const LATENCY_MS = 44;

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** An in-memory server that answers 204 until told otherwise, and sends no traffic. */
export function createFakeHttpClient(clock: FakeClock) {
  const routeReplies = new Map<string, FakeReply>();
  const nextReplies: FakeReply[] = [];
  const requests: HttpRequest[] = [];
  let defaultReply: FakeReply = 204;

  const port: HttpClient = {
    async post(request) {
      requests.push(request);
      const route = request.url.slice(request.url.lastIndexOf('/') + 1);
      const reply = nextReplies.shift() ?? routeReplies.get(route) ?? defaultReply;
      if (reply === 'hang') {
        return waitForAbort(request.signal);
      }
      if (reply instanceof Error) {
        throw reply;
      }
      clock.jump(LATENCY_MS);
      return {
        headers: {},
        bodyText: '',
        ...(typeof reply === 'number' ? { status: reply } : reply),
      };
    },
  };

  return {
    ...port,
    requests,
    /** Sets the reply of every route. */
    reply(reply: FakeReply): void {
      routeReplies.clear();
      defaultReply = reply;
    },
    replyTo(route: ItemKind, reply: FakeReply): void {
      routeReplies.set(route, reply);
    },
    /** Answers the next requests in order, whatever their route. */
    replyOnce(...replies: FakeReply[]): void {
      nextReplies.push(...replies);
    },
  };
}
