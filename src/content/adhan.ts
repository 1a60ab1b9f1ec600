function getAssetLoader(): (() => number) | null {
  return require('../../assets/content/adhan/loader').loadAsset;
}

/** Whether this build has adhan.mp3 and adhan_short.wav. Loads neither. */
export function hasAdhanRecording(): boolean {
  return getAssetLoader() !== null;
}

/** The Metro asset of the full adhan, or null if this build has no recording. */
export function getAdhanAsset(): number | null {
  const loadAsset = getAssetLoader();
  return loadAsset ? loadAsset() : null;
}
