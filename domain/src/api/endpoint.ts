import type { z } from 'zod';

/** One HTTP call. The server's routes, the app's client and the API reference are all built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Makes the request multipart, with a part named "file" and `body` as its text fields. */
  upload?: { maxBytes: number };
  /** Makes `body` the URL-encoded fields of an HTML form. */
  isHtmlForm?: boolean;
  /** Makes the response a file of this MIME type. */
  download?: { type: string };
  /** Omitted for an empty (204) response and for one that is not JSON. */
  response?: z.ZodType;
  /** Success status when it is neither 200 nor 204. */
  status?: number;
  /** For a create that recognises a repeat by itself. */
  ignoresIdempotencyKey?: boolean;
}

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export function acceptsIdempotencyKey({ status, upload, ignoresIdempotencyKey }: Endpoint): boolean {
  return status === 201 && !upload && !ignoresIdempotencyKey;
}

export function defineEndpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type EndpointParams<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type EndpointQuery<E extends Endpoint> = E extends { query: z.ZodType } ? z.output<E['query']> : undefined;
export type EndpointBody<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : E extends { download: object }
    ? Uint8Array<ArrayBuffer>
    : void;

/** What a client passes to call the endpoint. */
export type EndpointInput<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? object
  : { params: EndpointParams<E> }) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : object) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : object) &
  (E extends { upload: object } ? { file: Blob } : object);

export interface UntypedEndpointInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Blob;
}

export interface EndpointRequest {
  method: Endpoint['method'];
  /** Path and query string, without an origin. */
  url: string;
  /** FormData for an upload, otherwise the value to send as JSON. */
  data: unknown;
}

function encodeFields(fields: unknown): [string, string][] {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
}

export function buildRequest(endpoint: Endpoint, { params, query, body, file }: UntypedEndpointInput): EndpointRequest {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params?.[name] ?? ''));
  const queryString = new URLSearchParams(encodeFields(query)).toString();
  const url = queryString ? `${path}?${queryString}` : path;
  if (!file) return { method: endpoint.method, url, data: body };
  const form = new FormData();
  for (const [name, value] of encodeFields(body)) form.append(name, value);
  form.append('file', file);
  return { method: endpoint.method, url, data: form };
}
