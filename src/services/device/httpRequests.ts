import { NetworkError } from '../errors';

export type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'arrayBuffer'>;

/** The subset of `fetch` that photo downloads use. */
export type UrlFetcher = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<HttpResponse>;

/** A response with a status outside the range 200 to 299. */
export class HttpStatusError extends NetworkError {
  readonly status: number;

  constructor(status: number) {
    super(`Expected a 2xx response, received status ${status}`);
    this.name = 'HttpStatusError';
    this.status = status;
  }
}

/** Aborts `request` after `timeoutMs` or when `signal` aborts. Every failure rejects with `NetworkError`. */
export async function runAbortableRequest<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    return await request(controller.signal);
  } catch (cause) {
    throw new NetworkError(`The request failed, was aborted or exceeded ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
