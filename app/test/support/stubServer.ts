import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { addCleanup } from './cleanup';
import { decodeRequestBody } from './decodeRequestBody';
import { waitUntil } from './waitUntil';

export type StubRequest = {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  /** The size on the wire, before decompression. */
  byteCount: number;
  /** Parsed JSON, `{ meta, file }` for a photo, or null when empty. */
  body: any;
};

export type StubReply =
  | number
  | { status: number; headers?: Record<string, string>; body?: string }
  /** Never answers. */
  | 'hang'
  /** Sends the headers of a 200 and never ends the body. */
  | 'hang_body'
  /** Closes the connection after reading the request. */
  | 'drop';

/** A function can return a promise, which holds the request in flight until the test resolves it. */
export type StubResponder = StubReply | ((request: StubRequest) => StubReply | Promise<StubReply>);

function writeReply(response: ServerResponse, reply: StubReply): void {
  if (reply === 'drop') {
    response.destroy();
  } else if (reply === 'hang_body') {
    response.writeHead(200, { 'content-type': 'application/json' }).write('{');
  } else if (typeof reply === 'number') {
    response.writeHead(reply).end();
  } else if (reply !== 'hang') {
    response.writeHead(reply.status, reply.headers).end(reply.body);
  }
}

/** Listens on a free loopback port, answers 200 until told otherwise, and stops after the test. */
export async function startStubServer() {
  const requests: StubRequest[] = [];
  const nextResponders: StubResponder[] = [];
  const pathResponders = new Map<string, StubResponder>();
  const handlerErrors: unknown[] = [];
  let defaultResponder: StubResponder = 200;

  const server = createServer(async (incoming, response) => {
    // A client that aborts during the upload leaves no request to log.
    const bytes = await buffer(incoming).catch(() => null);
    if (bytes === null) {
      return;
    }
    try {
      const { method = '', url: path = '', headers } = incoming;
      const body = await decodeRequestBody(bytes, headers);
      const request = { method, path, headers, byteCount: bytes.length, body };
      requests.push(request);
      const responder = nextResponders.shift() ?? pathResponders.get(path) ?? defaultResponder;
      writeReply(response, typeof responder === 'function' ? await responder(request) : responder);
    } catch (error) {
      handlerErrors.push(error);
      response.destroy();
    }
  });
  // The server must not close an idle connection just as the client reuses it.
  server.keepAliveTimeout = 0;

  async function stop(): Promise<void> {
    const closed = new Promise((resolve) => server.close(resolve));
    server.closeAllConnections();
    await closed;
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  addCleanup(async () => {
    await stop();
    if (handlerErrors.length > 0) {
      throw handlerErrors[0];
    }
  });

  const getRequests = (path: string) => requests.filter((request) => request.path === path);

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    getRequests,
    /** Every position of every request, including repeated and refused ones. */
    getPositions: () => getRequests('/positions').flatMap(({ body }) => body?.positions ?? []),
    /** Sets the reply of every path. */
    reply(responder: StubResponder): void {
      pathResponders.clear();
      defaultResponder = responder;
    },
    replyTo(path: string, responder: StubResponder): void {
      pathResponders.set(path, responder);
    },
    /** Answers the next requests in order, whatever their path. */
    replyOnce(...responders: StubResponder[]): void {
      nextResponders.push(...responders);
    },
    waitForRequestCount: (requestCount: number) =>
      waitUntil(() => expect(requests.length).toBeGreaterThanOrEqual(requestCount)),
  };
}
