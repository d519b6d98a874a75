import createClient from 'openapi-fetch';

import { resolveApiUrl } from './api-url';
import { sendRequest } from './request';
import type { paths } from './schema';

/** Resolves the base URL per request, because the entry point sets it after this module loads. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(resolveApiUrl(String(path)), init);
  }
}

async function fetchFromApi(request: Request): Promise<Response> {
  const { status, body } = await sendRequest(async ({ headers, signal }) => {
    Object.entries(headers).forEach(([name, value]) => request.headers.set(name, value));
    const response = await fetch(request, { signal });
    // Read here so that the timeout also covers the body.
    return { status: response.status, body: await response.text() };
  }, request.signal);
  return new Response(body || null, { status });
}

/** The typed client. Every failure rejects with an `ApiError`. */
export const api = createClient<paths>({ Request: ApiRequest, fetch: fetchFromApi });

/** Returns the JSON body of a call made with `api`. */
export async function unwrapResponse<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('expected a response body, got none');
  return data;
}
