import { z } from 'zod';

const TIMEOUT_MS = 20_000;

interface DiyanetRequest<Data> {
  /** Names the call in errors. The URL cannot, because it may hold a refresh token. */
  operation: string;
  url: URL;
  accessToken?: string;
  /** A request with a body is a POST. */
  body?: object;
  dataSchema: z.ZodType<Data>;
}

/** Holds no part of the request or the response body, so it is safe to log. */
export class DiyanetError extends Error {
  constructor(
    operation: string,
    reason: string,
    readonly status?: number,
  ) {
    super(`Diyanet ${operation} failed: ${reason}`);
  }
}

/** Returns the `data` field of the response envelope. */
export async function sendRequest<Data>(request: DiyanetRequest<Data>): Promise<Data> {
  const { operation, url, accessToken, body, dataSchema } = request;
  const headers = new Headers({ accept: 'application/json' });
  if (accessToken) headers.set('authorization', `Bearer ${accessToken}`);
  if (body) headers.set('content-type', 'application/json');

  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers,
    body: JSON.stringify(body),
    // Following a redirect would send the password to another address.
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((error: Error & { cause?: { code?: string } }) => {
    throw new DiyanetError(operation, error.cause?.code ?? error.name);
  });

  const json: unknown = await response.json().catch(() => null);
  if (!response.ok) throw new DiyanetError(operation, `HTTP ${response.status}`, response.status);

  const envelope = z.object({ success: z.literal(true), data: dataSchema }).safeParse(json);
  if (!envelope.success) throw new DiyanetError(operation, 'unsuccessful or malformed response');
  return envelope.data.data;
}
