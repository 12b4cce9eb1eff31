import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { Server as SocketServer } from 'socket.io';

import type { ServerEventName, ServerEvents } from '../src/services/realtime/events';

type GeneratedCall = (options: never) => Promise<{ data?: unknown }>;
type ResponseOf<Call extends GeneratedCall> = NonNullable<Awaited<ReturnType<Call>>['data']>;

export interface RequestOf<Call extends GeneratedCall> {
  path: Record<string, string>;
  query: Record<string, string>;
  body: NonNullable<Parameters<Call>[0]>['body'];
  headers: IncomingHttpHeaders;
}

type Handler<Call extends GeneratedCall> = (
  request: RequestOf<Call>,
) => ResponseOf<Call> | Promise<ResponseOf<Call>> | void;

/** Throw it from a handler to answer with an error. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string,
  ) {
    super(code);
  }
}

/** Returns the route of a generated call, such as `get /alarms/{id}`, by giving it a stub client. */
function getRoute(call: GeneratedCall) {
  const client = new Proxy(
    {},
    {
      get:
        (_, method) =>
        ({ url }) =>
          `${String(method)} ${url}`,
    },
  );
  return String(call({ client } as never));
}

/** An in-memory HTTP server and a scripted Socket.IO server, on one loopback port. */
export class FakeServer {
  url = '';
  private readonly handlers = new Map<string, Handler<GeneratedCall>>();
  private readonly requests: (RequestOf<GeneratedCall> & { route: string })[] = [];
  private readonly httpServer = createServer((request, response) =>
    this.respond(request, response),
  );
  private readonly socketServer = new SocketServer(this.httpServer, {
    serveClient: false,
    allowRequest: (_request, respond) => respond(null, this.isReachable),
  });
  private isReachable = true;

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop() {
    this.httpServer.closeAllConnections();
    await this.socketServer.close();
  }

  reset() {
    this.handlers.clear();
    this.requests.length = 0;
    this.isReachable = true;
  }

  /** Answers the route of the generated `call`. A route without a handler answers 404. */
  handle<Call extends GeneratedCall>(call: Call, handler: Handler<Call>) {
    this.handlers.set(getRoute(call), handler);
  }

  listRequests<Call extends GeneratedCall>(call: Call): RequestOf<Call>[] {
    return this.requests.filter(({ route }) => route === getRoute(call));
  }

  get socketCount() {
    return this.socketServer.sockets.sockets.size;
  }

  emitEvent<Name extends ServerEventName>(name: Name, data?: ServerEvents[Name]) {
    this.socketServer.emit(name, data);
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) this.socketServer.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  private findRoute(requestLine: string) {
    if (this.handlers.has(requestLine)) return { route: requestLine, path: {} };
    for (const route of this.handlers.keys()) {
      const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
        requestLine,
      );
      if (match) return { route, path: { ...match.groups } };
    }
    throw new Refusal(404, 'not_found');
  }

  private async respond(message: IncomingMessage, response: ServerResponse) {
    const content = await text(message).catch(() => null);
    if (content === null || !this.isReachable) return response.destroy();

    const url = new URL(message.url, this.url);
    const { headers } = message;
    // A kept-alive socket can time out during a long render, and reset the next request.
    response.setHeader('Connection', 'close');
    response.setHeader('Content-Type', 'application/json');
    try {
      const request = {
        ...this.findRoute(`${message.method.toLowerCase()} ${url.pathname}`),
        query: Object.fromEntries(url.searchParams),
        body: content && headers['content-type']?.includes('json') ? JSON.parse(content) : content,
        headers,
      };
      this.requests.push(request);
      const result = await this.handlers.get(request.route)(request);
      response.writeHead(result === undefined ? 204 : 200).end(JSON.stringify(result));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, field } = error;
      const fieldErrors = field ? [{ field, code, message: code }] : [];
      response.writeHead(status).end(JSON.stringify({ code, message: code, fieldErrors }));
    }
  }
}
