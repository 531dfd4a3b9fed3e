import { REQUEST_TIMEOUT_MS } from '@trip-recorder/contract';

import type { FakeClock } from '../../../dev/fakes/fakeClock';
import type { ItemKind } from '../../../src/domain/queue';
import type { HttpClient, HttpRequest } from '../../../src/ports/httpClient';
import { decodeRequestBody } from '../../support/decodeRequestBody';
import type { History } from './history';
import { REPLIES, type ServerPlan } from './replies';
import type { Snapshot } from './snapshot';
import type { StepScheduler } from './stepScheduler';

const DEFAULT_REPLY = { name: '204', delayStepCount: 0 };

/** A position, a workout or a photo's `meta` part, as the contract defines them. */
export type WireItem = Record<string, any>;

export type ObservedRequest = HttpRequest & {
  kind: ItemKind;
  decodedBody: any;
  /** Empty for a connection test. */
  items: WireItem[];
  isCompressed: boolean;
  /** The state at the moment when the request started. */
  snapshot: Snapshot;
  deletedIds: Set<string>;
  commandNames: string[];
  replyName: string;
  /** True once the response has reached the app before its timeout. */
  isAnswered: boolean;
};

export type ModelServer = ReturnType<typeof createModelServer>;

function extractItems(kind: ItemKind, body: any): WireItem[] {
  if (body === null) {
    return [];
  }
  return kind === 'positions' ? body.positions : [kind === 'photos' ? body.meta : body];
}

/** An empty array of a repeated workout does not replace stored samples. */
function mergeItem(stored: WireItem | undefined, received: WireItem): WireItem {
  const fields = Object.entries(received).filter(([, value]) => !stored || value?.length !== 0);
  return { ...stored, ...Object.fromEntries(fields) };
}

/** Stores items by id, and answers with the planned replies and then with 204. */
export function createModelServer(
  plan: ServerPlan,
  { clock, history, scheduler }: { clock: FakeClock; history: History; scheduler: StepScheduler },
) {
  const replies = plan.replies.flatMap(({ name, delayStepCount, requestCount }) =>
    Array.from({ length: requestCount }, (_, index) => ({
      name,
      delayStepCount: index === 0 ? delayStepCount : 0,
    })),
  );
  const requests: ObservedRequest[] = [];
  const storedItems = new Map<string, WireItem>();
  const requestsInFlight = new Set<HttpRequest>();

  async function observeRequest(request: HttpRequest, replyName: string) {
    const stateAtStart = {
      snapshot: history.snapshot,
      deletedIds: new Set(history.deletedIds),
      commandNames: [...history.runningCommands].map((command) => command.name),
    };
    const kind = request.url.split('/').at(-1) as ItemKind;
    const encoding = request.headers['Content-Encoding'];
    const decodedBody = await decodeRequestBody(Buffer.from(request.body), {
      'content-type': request.headers['Content-Type'],
      'content-encoding': encoding,
    });
    const observed: ObservedRequest = {
      ...request,
      ...stateAtStart,
      kind,
      decodedBody,
      items: extractItems(kind, decodedBody),
      isCompressed: encoding === 'gzip',
      replyName,
      isAnswered: false,
    };
    requests.push(observed);
    return observed;
  }

  const http: HttpClient = {
    async post(request) {
      const { name, delayStepCount } = replies.shift() ?? DEFAULT_REPLY;
      const { response, isStored } = REPLIES[name];
      requestsInFlight.add(request);
      const observed = await observeRequest(request, name);
      for (const item of isStored ? observed.items : []) {
        storedItems.set(item.id, mergeItem(storedItems.get(item.id), item));
      }
      await scheduler.waitForSteps(delayStepCount);
      const isAwaited = requestsInFlight.delete(request) && !request.signal.aborted;
      observed.isAnswered = isAwaited;
      if (response === 'network_error') {
        throw new Error('Network request failed');
      }
      if (response === 'timeout') {
        clock.advance(isAwaited ? REQUEST_TIMEOUT_MS : 0);
        return new Promise(() => {});
      }
      const acceptEncoding = plan.isGzipAdvertised ? 'gzip' : undefined;
      const headers = { ...response.headers, 'accept-encoding': acceptEncoding };
      return { bodyText: '', ...response, headers };
    },
  };

  return {
    http,
    requests,
    storedItems,
    hasRequestInFlight: (): boolean => requestsInFlight.size > 0,
    /** The process that awaited them has ended. */
    abandonRequests: (): void => requestsInFlight.clear(),
    discardPlannedReplies(): void {
      replies.length = 0;
    },
  };
}
