import type { BuildContext } from '../context';
import { encodeWav } from './audio';

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 0.06;
// A linear fade-in removes the harsh onset.
const ATTACK_SECONDS = 0.0006;

/** Damped, inharmonic sine waves approximate two wooden beads in contact. */
const PARTIALS = [
  { frequencyHz: 820, amplitude: 0.22, decaySeconds: 0.008 },
  { frequencyHz: 1_750, amplitude: 0.2, decaySeconds: 0.005 },
  { frequencyHz: 3_100, amplitude: 0.08, decaySeconds: 0.002 },
];

function computeSample(seconds: number): number {
  let sample = 0;
  for (const { frequencyHz, amplitude, decaySeconds } of PARTIALS) {
    sample += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * seconds);
  }
  return sample * Math.min(1, seconds / ATTACK_SECONDS);
}

export function buildClickSound(context: BuildContext): void {
  const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE);
  const samples = Float32Array.from({ length: sampleCount }, (_, index) =>
    computeSample(index / SAMPLE_RATE),
  );
  context.writeFile('sounds/click.wav', encodeWav({ samples, sampleRate: SAMPLE_RATE }));
}
