import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { getAdhanAsset, hasAdhanRecording } from '../../src/content/adhan';
import { OUTPUT_DIRECTORY } from '../paths';

function readWav(relativePath) {
  const wav = new WaveFile(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath)));
  const samples = wav.getSamples();
  return { format: wav.fmt, samples, seconds: samples.length / wav.fmt.sampleRate };
}

const getPeakLevel = (samples) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 32_768;

test.each(['adhan.mp3', 'adhan_short.wav'])('%s exists exactly if hasAdhanRecording is true', (fileName) => {
  expect(existsSync(path.join(OUTPUT_DIRECTORY, 'adhan', fileName))).toBe(hasAdhanRecording());
});

if (hasAdhanRecording()) {
  test('the short adhan is 17.5 s of 16-bit linear PCM', () => {
    const { format, seconds } = readWav('adhan/adhan_short.wav');
    expect(format).toMatchObject({ audioFormat: 1, bitsPerSample: 16 });
    expect(seconds).toBe(17.5);
  });

  test('the short adhan ends in a pause', () => {
    const { samples } = readWav('adhan/adhan_short.wav');
    expect(getPeakLevel(samples.slice(-4_410))).toBeLessThan(getPeakLevel(samples) / 20);
  });
} else {
  test('the adhan asset is null without the recording', () => {
    expect(getAdhanAsset()).toBeNull();
  });
}

test('the click is shorter than the interval between fast taps', () => {
  expect(readWav('sounds/click.wav').seconds).toBeLessThan(0.1);
});

test('the click decays to silence', () => {
  const { samples } = readWav('sounds/click.wav');
  expect(getPeakLevel(samples.slice(-100))).toBeLessThan(getPeakLevel(samples) / 100);
});
