import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { MS_PER_MINUTE } from '../../src/domain/dates';
import type { Clock } from '../services';

const MAX_ENTRY_COUNT = 1_000;
const TTL_MS = MS_PER_MINUTE;

export interface EncodedResponse {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

async function encodeResponse(body: unknown): Promise<EncodedResponse> {
  const json = Buffer.from(JSON.stringify(body));
  const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
  return { json, gzippedJson: await promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }), etag };
}

/** Short-lived copies of encoded responses. Concurrent requests share one load, and failures are not kept. */
export class ResponseCache {
  private readonly entries = new Map<string, { response: Promise<EncodedResponse>; expiresAt: number }>();

  constructor(private readonly clock: Clock) {}

  getResponse(key: string, loadBody: () => Promise<unknown>): Promise<EncodedResponse> {
    const now = this.clock.now();
    const entry = this.entries.get(key);
    if (entry && entry.expiresAt > now) return entry.response;

    this.entries.delete(key);
    const [oldestKey] = this.entries.keys();
    if (oldestKey && this.entries.size >= MAX_ENTRY_COUNT) this.entries.delete(oldestKey);

    const response = loadBody().then(encodeResponse);
    this.entries.set(key, { response, expiresAt: now + TTL_MS });
    response.catch(() => this.entries.delete(key));
    return response;
  }
}
