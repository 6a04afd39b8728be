import { apiErrorSchema } from '@evenkeel/domain/apiErrors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';
import type { Endpoint } from '../platform/fileStore';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  /** `token` is null while signed out, and after a 401. */
  session: StoreApi<{ token: string | null }>;
  sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
    timeoutMs?: number,
  ): Promise<Result>;
  /** The URL and headers for a transfer that native code performs. */
  getEndpoint(path: string): Endpoint;
}

export function createApiClient({
  apiUrl,
  fetch,
}: Pick<PlatformAdapters, 'apiUrl' | 'fetch'>): ApiClient {
  const session = createStore<{ token: string | null }>(() => ({ token: null }));

  function getEndpoint(path: string): Endpoint {
    const { token } = session.getState();
    return { url: apiUrl + path, headers: token ? { authorization: `Bearer ${token}` } : {} };
  }

  async function fetchJson(
    method: string,
    path: string,
    body: object | undefined,
    timeoutMs: number,
  ): Promise<{ status: number; json: unknown }> {
    const { url, headers } = getEndpoint(path);
    try {
      const response = await fetch(url, {
        method,
        headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // A body that is not JSON comes from a proxy or a captive portal, so it counts as no answer.
      return {
        status: response.status,
        json: response.status === 204 ? undefined : await response.json(),
      };
    } catch (cause) {
      throw new NetworkError(
        `${method} ${path} received no JSON response: timeoutMs=${timeoutMs}`,
        { cause },
      );
    }
  }

  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const { token } = session.getState();
    const { status, json } = await fetchJson(method, path, body, timeoutMs);
    // A late response must not write one account's rows into the next account's database.
    if (token !== session.getState().token) {
      throw new NetworkError(
        `${method} ${path} was discarded: the session token changed during the request`,
      );
    }
    if (status < 400) return json as Result;

    const error = new ApiError(status, apiErrorSchema.safeParse(json).data?.code ?? 'unknown');
    if (error.code === 'unauthorized') session.setState({ token: null });
    throw error;
  }

  return { session, sendRequest, getEndpoint };
}
