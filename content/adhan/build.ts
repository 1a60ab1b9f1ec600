import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { BuildContext } from '../context';
import { computeSha256, writeFileAtomically } from '../files';
import { CACHE_DIRECTORY } from '../paths';
import { decodeOgg, encodeMp3, encodeWav } from './audio';

// The recording's first pause. iOS plays no notification sound longer than 30 s.
const SHORT_ADHAN_SECONDS = 17.5;

/** Includes the encoding code, so that changing a parameter invalidates the cache. */
function computeCacheKey(recording: Buffer): string {
  const sourceFiles = [__filename, require.resolve('./audio')].map((filePath) => readFileSync(filePath));
  return computeSha256(Buffer.concat([recording, ...sourceFiles]));
}

async function transcodeWithCache(recording: Buffer): Promise<{ shortWav: Buffer; fullMp3: Buffer }> {
  const cachePath = path.join(CACHE_DIRECTORY, `adhan-${computeCacheKey(recording)}`);
  const wavPath = `${cachePath}.wav`;
  const mp3Path = `${cachePath}.mp3`;
  if (!existsSync(wavPath) || !existsSync(mp3Path)) {
    const audio = await decodeOgg(recording);
    const shortSamples = audio.samples.subarray(0, SHORT_ADHAN_SECONDS * audio.sampleRate);
    writeFileAtomically(wavPath, encodeWav({ ...audio, samples: shortSamples }));
    writeFileAtomically(mp3Path, await encodeMp3(audio));
  }
  return { shortWav: readFileSync(wavPath), fullMp3: readFileSync(mp3Path) };
}

/** Metro fails on a `require` of a missing file, so the app reads the mp3 through a generated module. */
export async function buildAdhan(context: BuildContext): Promise<void> {
  const recording = context.getPinnedFile('adhan.ogg');
  if (!recording) {
    context.writeFile('adhan/loader.js', 'module.exports = { loadAsset: null };\n');
    return;
  }
  const { shortWav, fullMp3 } = await transcodeWithCache(recording);
  context.writeFile('adhan/adhan_short.wav', shortWav);
  context.writeFile('adhan/adhan.mp3', fullMp3);
  context.writeFile('adhan/loader.js', "module.exports = { loadAsset: () => require('./adhan.mp3') };\n");
}
