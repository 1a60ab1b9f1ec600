import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Creates parent directories. An interrupted write leaves no partial file at `filePath`. */
export function writeFileAtomically(filePath: string, data: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}
