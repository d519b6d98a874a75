import { ApiError, createResponseError } from './api-error';
import { useConnectivityStore } from './connectivity';
import { getCredentials } from './credentials';

const REQUEST_TIMEOUT_MS = 15_000;

interface TransportOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** A file transfer calls this on progress, so that only a stall times out. */
  restartTimeout(): void;
}

interface TransportResponse {
  status: number;
  /** The response text, from which an error status is explained. */
  body?: string;
}

type Transport<Result> = (options: TransportOptions) => Promise<Result>;

async function sendWithTimeout<Result>(
  transport: Transport<Result>,
  headers: Record<string, string>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const timeout = new AbortController();
  const signal = cancelSignal ? AbortSignal.any([cancelSignal, timeout.signal]) : timeout.signal;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimeout = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  };

  restartTimeout();
  try {
    return await transport({ headers, signal, restartTimeout });
  } catch (error) {
    if (cancelSignal?.aborted) {
      throw new ApiError({ code: 'cancelled', message: 'request cancelled by the caller' });
    }
    if (timeout.signal.aborted) {
      throw new ApiError({ code: 'timeout', message: `no progress in ${REQUEST_TIMEOUT_MS} ms` });
    }
    useConnectivityStore.setState({ isServerReachable: false });
    throw new ApiError({ code: 'unreachable', message: String(error) });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Applies the rules that JSON calls, uploads and downloads share: the session token, the timeout,
 * reachability, sign-out on 401, and an `ApiError` for every failure.
 */
export async function sendRequest<Result extends TransportResponse>(
  transport: Transport<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const credentials = getCredentials();
  const headers: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};

  const response = await sendWithTimeout(transport, headers, cancelSignal);
  useConnectivityStore.setState({ isServerReachable: true });

  // A late response must neither reach the next member's cache nor end their session.
  if (credentials && credentials !== getCredentials()) {
    throw new ApiError({ code: 'cancelled', message: 'session ended before the response' });
  }
  if (response.status === 401) credentials?.onRejected();
  if (response.status >= 300) throw createResponseError(response.status, response.body ?? '');
  return response;
}
