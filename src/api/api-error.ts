import type { components, ErrorCode } from './schema';

type ErrorBody = components['schemas']['Error'];

/** The server's codes, and the three ways in which a request ends without a response. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds?: number;
  readonly pageCount?: number;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.retryAfterSeconds = body.retryAfterSeconds;
    this.pageCount = body.pageCount;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

// For responses that carry no API error, such as a proxy's HTML page.
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'file_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

function parseErrorBody(text: string): ErrorBody | null {
  try {
    const body = JSON.parse(text);
    return typeof body.code === 'string' ? body : null;
  } catch {
    return null;
  }
}

export function createResponseError(status: number, bodyText: string): ApiError {
  return new ApiError(
    parseErrorBody(bodyText) ?? {
      code: CODES_BY_STATUS[status] ?? 'internal_error',
      message: `request failed with status ${status}`,
    },
  );
}
