import type { ErrorCode } from '@/api/schema';

import { accountRoutes } from './account';
import { assistantRoutes } from './assistant';
import { familyRoutes } from './family';
import { reportRoutes } from './reports';
import { HttpError, type RouteHandlers, type RouteKey } from './route';
import { shareRoutes } from './shares';
import { sparkRoutes } from './sparks';
import { createApiState, type ApiState } from './state';
import { trendRoutes } from './trends';
import { wearableRoutes } from './wearables';

const ROUTES = {
  ...accountRoutes,
  ...assistantRoutes,
  ...familyRoutes,
  ...reportRoutes,
  ...shareRoutes,
  ...sparkRoutes,
  ...trendRoutes,
  ...wearableRoutes,
};

const PUBLIC_PATH_PATTERN = /^\/(healthz|readyz|config|s\/|auth\/(?!signout))/;

interface IncomingRequest {
  method: string;
  url: string;
  headers: HeadersInit;
  body?: unknown;
  signal?: AbortSignal | null;
}

function matchRoute(method: string, pathname: string) {
  for (const route of Object.keys(ROUTES) as RouteKey[]) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${pathname}`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new HttpError(404, 'not_found');
}

function createResponse(result: unknown) {
  if (result === undefined) return new Response(null, { status: 204 });
  return ArrayBuffer.isView(result) ? new Response(result as BodyInit) : Response.json(result);
}

/** A stand-in for the server, for one member. */
export class InMemoryApi {
  readonly state: ApiState;
  /** While false, every request fails as it does without a network. */
  isReachable = true;

  private overrides: RouteHandlers = {};
  private requests: { route: RouteKey; params: object; query: object; body: unknown }[] = [];

  constructor(state: Partial<ApiState> = {}) {
    this.state = { ...createApiState(), ...state };
  }

  /** Returns the requests that `route` has received, oldest first. */
  listRequests(route: RouteKey) {
    return this.requests.filter((request) => request.route === route);
  }

  overrideRoute<Key extends RouteKey>(route: Key, handler: RouteHandlers[Key]) {
    this.overrides[route] = handler;
  }

  failRoute(route: RouteKey, status = 500, code: ErrorCode = 'internal_error', details = {}) {
    this.overrideRoute(route, () => Promise.reject(new HttpError(status, code, details)));
  }

  /** Leaves requests to `route` without a response. */
  stallRoute(route: RouteKey) {
    this.overrideRoute(route, () => new Promise<never>(() => undefined));
  }

  restoreRoute(route: RouteKey) {
    delete this.overrides[route];
  }

  fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, { ...init, signal: null });
    const { method, url, headers } = request;
    const body = JSON.parse((await request.text()) || 'null');
    return this.handleRequest({ method, url, headers, body, signal: init?.signal });
  };

  handleRequest(request: IncomingRequest) {
    return new Promise<Response>((resolve, reject) => {
      if (!this.isReachable) throw new TypeError('Network request failed');
      request.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      this.dispatchRequest(request).then(resolve, (error) => {
        // A fault in a handler would otherwise surface only as an unreachable server.
        if (!(error instanceof HttpError)) console.error(error);
        const { status = 500, code = 'internal_error', message, details } = error;
        resolve(Response.json({ code, message, ...details }, { status }));
      });
    });
  }

  private async dispatchRequest({ method, url, headers, body }: IncomingRequest) {
    const { pathname, searchParams: query } = new URL(url);
    const { route, params } = matchRoute(method, pathname);
    this.requests.push({ route, params, query: Object.fromEntries(query), body });

    const authorization = new Headers(headers).get('Authorization');
    const isAuthorized = authorization === `Bearer ${this.state.sessionToken}`;
    if (!isAuthorized && !PUBLIC_PATH_PATTERN.test(pathname)) {
      throw new HttpError(401, 'unauthorized');
    }

    const handler = (this.overrides[route] ?? ROUTES[route]) as (request: object) => unknown;
    return createResponse(await handler({ state: this.state, params, query, body }));
  }
}
