/** A body that is already serialised. Handlers return it for anything that is not JSON. */
export class RawResponse {
  readonly body: Buffer;
  readonly headers: Record<string, string>;
  readonly status: number;

  constructor(body: Buffer | string, headers: Record<string, string>, status = 200) {
    this.body = typeof body === 'string' ? Buffer.from(body) : body;
    this.headers = headers;
    this.status = status;
  }
}

export function serializeResponse(result: unknown, status = 200): RawResponse {
  if (result instanceof RawResponse) return result;
  if (result === undefined) return new RawResponse('', {}, 204);
  return new RawResponse(JSON.stringify(result), { 'Content-Type': 'application/json; charset=utf-8' }, status);
}

/** With fileName, a browser saves the file and does not display it. */
export function createFileResponse(
  content: Buffer,
  { download }: { download: { type: string } },
  fileName?: string,
): RawResponse {
  return new RawResponse(content, {
    'Content-Type': download.type,
    ...(fileName && { 'Content-Disposition': `attachment; filename="${fileName}"` }),
  });
}
