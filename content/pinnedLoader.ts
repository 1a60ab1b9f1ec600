import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSha256, writeFileAtomically } from './files';
import type { PinnedFile } from './pinnedFiles';

export interface PinnedLoaderOptions {
  cacheDirectory: string;
  /** Any string, even an empty one, disables the download. */
  mirrorDirectory: string | undefined;
  baseUrl: string;
  timeoutMs: number;
}

type PinnedFileResult = { ok: true; data: Buffer } | { ok: false; reason: string };

function verifyChecksum(file: PinnedFile, data: Buffer): PinnedFileResult {
  const actual = computeSha256(data);
  if (actual !== file.sha256) return { ok: false, reason: `sha256 is ${actual}, expected ${file.sha256}` };
  return { ok: true, data };
}

function readFromDirectory(file: PinnedFile, directory: string): PinnedFileResult {
  const filePath = path.join(directory, file.name);
  if (!existsSync(filePath)) return { ok: false, reason: `not found in directory "${directory}"` };
  return verifyChecksum(file, readFileSync(filePath));
}

async function downloadFile(file: PinnedFile, options: PinnedLoaderOptions): Promise<PinnedFileResult> {
  const url = `${options.baseUrl}/${file.repository}/${file.commit}/${file.path}`;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(options.timeoutMs) });
    if (!response.ok) return { ok: false, reason: `GET ${url} returned HTTP ${response.status}` };
    return verifyChecksum(file, Buffer.from(await response.arrayBuffer()));
  } catch (error) {
    return { ok: false, reason: `GET ${url} failed with ${String(error)}` };
  }
}

/** Reads the cache, then the mirror or the network. Only downloads are cached. */
export async function loadPinnedFile(
  file: PinnedFile,
  options: PinnedLoaderOptions,
): Promise<PinnedFileResult> {
  const cached = readFromDirectory(file, options.cacheDirectory);
  if (cached.ok) return cached;
  if (options.mirrorDirectory !== undefined) return readFromDirectory(file, options.mirrorDirectory);

  const downloaded = await downloadFile(file, options);
  if (downloaded.ok) writeFileAtomically(path.join(options.cacheDirectory, file.name), downloaded.data);
  return downloaded;
}
