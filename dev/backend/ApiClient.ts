import { authApi } from '@homestand/domain/api/auth';
import {
  buildRequest,
  IDEMPOTENCY_KEY_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@homestand/domain/api/endpoint';
import { ApiError, errorResponseSchema } from '@homestand/domain/api/errors';

/** Calls the API from Node, for demo data, tests and benchmarks. */
export class ApiClient {
  readonly baseUrl: string;
  readonly token: string | null;
  readonly userId: string | null;
  /** Sent with every request. */
  readonly headers = new Headers();

  constructor(baseUrl: string, token: string | null = null, userId: string | null = null) {
    this.baseUrl = baseUrl;
    this.token = token;
    this.userId = userId;
  }

  /** Returns the response whatever its status. */
  sendRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>, idempotencyKey?: string): Promise<Response> {
    const { method, url, data } = buildRequest(endpoint, input);
    const headers = new Headers(this.headers);
    if (this.token !== null) headers.set('Authorization', `Bearer ${this.token}`);
    if (!(data instanceof FormData)) headers.set('Content-Type', 'application/json');
    if (idempotencyKey) headers.set(IDEMPOTENCY_KEY_HEADER, idempotencyKey);
    return fetch(this.baseUrl + url, { method, headers, body: data instanceof FormData ? data : JSON.stringify(data) });
  }

  /** Throws an ApiError for an error status, and a ZodError when the body does not match the endpoint's schema. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    idempotencyKey?: string,
  ): Promise<EndpointResponse<E>> {
    const response = await this.sendRequest(endpoint, input, idempotencyKey);
    if (!response.ok) throw new ApiError(response.status, errorResponseSchema.parse(await response.json()).error);
    return endpoint.response?.parse(await response.json()) as EndpointResponse<E>;
  }

  /** Runs the real sign-in and returns a client for that user. */
  async signIn(email: string, readCode: () => string | Promise<string>): Promise<ApiClient> {
    await this.call(authApi.requestCode, { body: { email } });
    const { token, user } = await this.call(authApi.verifyCode, { body: { email, code: await readCode() } });
    return new ApiClient(this.baseUrl, token, user.id);
  }
}
