import { createVolumeKeys } from '../volumeKeys';
import { createVolumeLevelCapture } from './volumeLevelCapture';

/** Behaves as the iOS library's source does: it reports every change of level, its own included. */
function createVolumeLibrary(initialLevel) {
  const listeners = new Set();
  const library = {
    level: initialLevel,
    enable: async () => {},
    showNativeVolumeUI: async () => {},
    getVolume: async () => ({ volume: library.level }),
    async setVolume(level) {
      const volume = Math.min(1, Math.max(0, level));
      if (volume === library.level) return;
      library.level = volume;
      setTimeout(() => listeners.forEach((listener) => listener({ volume })), 5);
    },
    addVolumeListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async pressKey(direction, delaysMs) {
      for (const delayMs of delaysMs) {
        await jest.advanceTimersByTimeAsync(delayMs);
        await library.setVolume(library.level + direction / 16);
      }
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
  return library;
}

function startCapture(initialLevel) {
  const library = createVolumeLibrary(initialLevel);
  const volumeKeys = createVolumeKeys(createVolumeLevelCapture(library));
  const onPress = jest.fn();
  return { library, volumeKeys, onPress, unsubscribe: volumeKeys.subscribe(onPress) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([0, 0.5, 1])('at volume level %d', (level) => {
  test.each([1, -1])('three presses in direction %d count three', async (direction) => {
    const { library, onPress } = startCapture(level);
    await library.pressKey(direction, [500, 250, 600]);
    expect(onPress).toHaveBeenCalledTimes(3);
  });

  test('stopping restores the level', async () => {
    const { library, unsubscribe } = startCapture(level);
    await library.pressKey(1, [500]);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(1000);
    expect(library.level).toBe(level);
  });

  test('restarting at once counts nothing', async () => {
    const { volumeKeys, onPress, unsubscribe } = startCapture(level);
    unsubscribe();
    volumeKeys.subscribe(onPress);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onPress).not.toHaveBeenCalled();
  });
});

test('a held key counts once', async () => {
  const { library, onPress } = startCapture(0.5);
  await library.pressKey(1, [500, 600, 100, 100, 100, 100]);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a newer subscriber takes the keys until it unsubscribes', async () => {
  const { library, volumeKeys, onPress } = startCapture(0.5);
  const stopAdhan = jest.fn(() => unsubscribeAdhan());
  const unsubscribeAdhan = volumeKeys.subscribe(stopAdhan);
  await library.pressKey(1, [500, 300, 300]);
  expect([stopAdhan.mock.calls.length, onPress.mock.calls.length]).toEqual([1, 2]);
});

test('playback during counting leaves a level of zero inaudible', async () => {
  const { library, volumeKeys } = startCapture(0);
  await jest.advanceTimersByTimeAsync(1000);
  volumeKeys.subscribe(() => {}, 'stopPlayback');
  await jest.advanceTimersByTimeAsync(1000);
  expect(library.level).toBe(0);
});

test('playback keeps the keys when a counter subscribes after it', async () => {
  const { library, volumeKeys, onPress } = startCapture(0.5);
  const stopPlayback = jest.fn();
  volumeKeys.subscribe(stopPlayback, 'stopPlayback');
  volumeKeys.subscribe(onPress);
  await library.pressKey(-1, [1000]);
  expect(stopPlayback).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
