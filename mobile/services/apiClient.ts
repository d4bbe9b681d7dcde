import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  buildRequest,
  IDEMPOTENCY_KEY_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@homestand/domain/api/endpoint';
import { ApiError, errorResponseSchema } from '@homestand/domain/api/errors';
import { SERVER_TIME_HEADER } from '@homestand/domain/api/health';
import { requireSignIn } from '@/store/accountSheet';
import { getResumption } from '@/store/backgroundWork';
import { markServerReachable, useConnectivity } from '@/store/connectivity';
import { recordServerTime } from '@/store/serverTime';
import { expireSession, useToken } from '@/store/session';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The request got no response from our server, so a write may or may not have been applied. */
export class NetworkError extends Error {}

/** True when no retry of the request can succeed. */
export function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

export interface CallOptions {
  /** By default a 401 opens sign-in and then repeats the call. */
  canPromptSignIn?: boolean;
  idempotencyKey?: string;
  /** Aborting rejects the call without marking the server unreachable. */
  signal?: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

export const BACKGROUND_CALL_OPTIONS: CallOptions = { canPromptSignIn: false };

const httpClient = axios.create({ validateStatus: () => true });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** The absolute URL of a path on the server, such as a logoUrl or a shared link. */
export function resolveApiUrl(path: string): string {
  return `${httpClient.defaults.baseURL}${path}`;
}

/** Proxies and Wi-Fi sign-in pages answer too, but not with our JSON. */
function isApiResponse({ status, data }: AxiosResponse<unknown>): boolean {
  return status >= 400 ? errorResponseSchema.safeParse(data).success : status === 204 || typeof data === 'object';
}

/** An error response is JSON for a download too. Any third content type leaves the data undefined. */
function createDownloadConfig(expectedType: string): AxiosRequestConfig {
  return {
    responseType: 'arraybuffer',
    transformResponse(data: ArrayBuffer, headers): unknown {
      const contentType = String(headers['content-type']);
      if (contentType.startsWith(expectedType)) return new Uint8Array(data);
      return contentType.startsWith('application/json') ? JSON.parse(new TextDecoder().decode(data)) : undefined;
    },
  };
}

export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CallOptions = {},
): Promise<EndpointResponse<E>> {
  const { token } = useToken.getState();
  const sentMs = Date.now();
  const response = await httpClient
    .request<unknown>({
      ...buildRequest(endpoint, input),
      ...(endpoint.download && createDownloadConfig(endpoint.download.type)),
      headers: { Authorization: token && `Bearer ${token}`, [IDEMPOTENCY_KEY_HEADER]: options.idempotencyKey },
      timeout: endpoint.upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      onUploadProgress: options.onUploadProgress,
      signal: options.signal,
    })
    .catch((error: Error) => {
      if (options.signal?.aborted) throw error;
      return null;
    });
  if (!response || !isApiResponse(response)) {
    useConnectivity.setState({ isServerUnreachable: true });
    throw new NetworkError(`${endpoint.method} ${endpoint.path} got no API response`);
  }
  markServerReachable();
  recordServerTime(Number(response.headers[SERVER_TIME_HEADER]), sentMs, Date.now());
  await getResumption();
  if (response.status < 400) return response.data as EndpointResponse<E>;

  if (response.status === 401) {
    expireSession(token);
    if (options.canPromptSignIn !== false && (await requireSignIn())) {
      return callApi(endpoint, input, { ...options, canPromptSignIn: false });
    }
  }
  throw new ApiError(response.status, errorResponseSchema.parse(response.data).error);
}
