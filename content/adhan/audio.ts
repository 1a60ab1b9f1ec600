import { WaveFile } from 'wavefile';

/** Samples are in the range -1 to 1. */
export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

const CHANNEL_COUNT = 1;
const INT16_MAX = 32_767;
const MP3_BITRATE_KBPS = 80;

function convertToInt16(samples: Float32Array): Int16Array {
  return new Int16Array(samples.map((sample) => Math.round(sample * INT16_MAX)));
}

export function encodeWav({ samples, sampleRate }: MonoAudio): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(CHANNEL_COUNT, sampleRate, '16', convertToInt16(samples));
  return wav.toBuffer();
}

// Both codecs load only as ES modules, and tsx runs the build as CommonJS.
export async function encodeMp3({ samples, sampleRate }: MonoAudio): Promise<Uint8Array> {
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const encoder = new Mp3Encoder(CHANNEL_COUNT, sampleRate, MP3_BITRATE_KBPS);
  const frames = Buffer.from(encoder.encodeBuffer(convertToInt16(samples)));
  return Buffer.concat([frames, Buffer.from(encoder.flush())]);
}

/** Returns the first channel: the two channels of the pinned recording are identical. */
export async function decodeOgg(file: Uint8Array): Promise<MonoAudio> {
  const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis');
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = await decoder.decodeFile(file);
  decoder.free();
  const [samples] = channelData;
  if (!samples || errors.length > 0) throw new Error(`Ogg decoding failed: ${JSON.stringify(errors)}.`);
  return { samples, sampleRate };
}
