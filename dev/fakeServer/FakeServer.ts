import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse, STATUS_CODES} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import type {components} from '../../src/models/api.generated';
import {BUILDINGS, createRoute, PLACES, SOURCES} from './fixtures';

type Schemas = components['schemas'];

/** `unavailable` answers every call with a 503. */
export const FAKE_SERVER_MODES = ['normal', 'empty', 'unavailable'] as const;
export type FakeServerMode = (typeof FAKE_SERVER_MODES)[number];

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  /** A string is sent as it is. */
  body:
    | Schemas[
        'PlacesResponse' | 'BuildingsResponse' | 'SourcesResponse' | 'RouteResponse' | 'Problem']
    | string;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After',
};

const SOURCES_PATH = /^\/places\/([^/]+)\/sources$/;

export function createProblemReply(status: number, code: string): Reply {
  const title = STATUS_CODES[status] ?? '';
  return {status, body: {type: 'about:blank', title, status, detail: title, code}};
}

/** Answers every call that the app makes with fixed JSON. It needs no database. */
export class FakeServer {
  mode: FakeServerMode = 'normal';
  delayMs = 0;
  /** Replaces the answer to every call. */
  fixedReply: Reply | null = null;
  readonly requests: {url: URL; body: unknown}[] = [];

  private readonly abortController = new AbortController();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  /** Listens on the loopback interface, and resolves to the base URL. */
  async start(port: number = 0): Promise<string> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const requestBody = request.method === 'POST' ? await json(request) : null;
    this.requests.push({url, body: requestBody});
    await setTimeout(this.delayMs, null, {signal: this.abortController.signal});

    const {status, headers, body} = this.fixedReply ?? this.createReply(url.pathname, requestBody);
    const contentType = status === 200 ? 'application/json' : 'application/problem+json';
    response.writeHead(status, {...CORS_HEADERS, 'Content-Type': contentType, ...headers});
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  private createReply(path: string, requestBody: unknown): Reply {
    if (this.mode === 'unavailable') {
      return createProblemReply(503, 'database_unavailable');
    }
    const isEmpty = this.mode === 'empty';
    switch (path) {
      case '/places':
        return {status: 200, body: {places: isEmpty ? [] : PLACES, hasPendingTiles: false}};
      case '/buildings':
        return {status: 200, body: {buildings: isEmpty ? [] : BUILDINGS, hasPendingTiles: false}};
      case '/route':
        return isEmpty
          ? createProblemReply(422, 'route_not_found')
          : {status: 200, body: createRoute(requestBody as Schemas['RouteRequest'])};
      default: {
        const placeId = decodeURIComponent(SOURCES_PATH.exec(path)?.[1] ?? '');
        const sources = SOURCES.filter(source => source.placeId === placeId);
        return isEmpty || sources.length === 0
          ? createProblemReply(404, 'place_not_found')
          : {status: 200, body: {sources, hasPendingSources: false}};
      }
    }
  }
}
