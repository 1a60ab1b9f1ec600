import { createAdhanPlayer } from './adhanPlayer';

const ASSET = 1;
const flushPromises = () => new Promise(setImmediate);

function createFixture() {
  const fixture = { calls: [], onEnd: jest.fn(), emitStatus: null };
  const recordCall = (name) => () => void fixture.calls.push(name);
  const audio = {
    setAudioModeAsync: async (mode) => void fixture.calls.push(mode),
    createAudioPlayer: () => ({
      play: recordCall('play'),
      pause: recordCall('pause'),
      remove: recordCall('remove'),
      release: recordCall('release'),
      addListener(_eventName, listener) {
        fixture.emitStatus = listener;
        return { remove() {} };
      },
    }),
  };
  fixture.player = createAdhanPlayer(audio, null);
  fixture.stopPlayback = fixture.player.play(ASSET, fixture.onEnd);
  return fixture;
}

test('playback in silent mode is disabled before playing', async () => {
  const { calls } = createFixture();
  await flushPromises();
  expect(calls).toEqual([{ playsInSilentMode: false, interruptionMode: 'doNotMix' }, 'play']);
});

test('stopping before playback starts releases the player and never plays', async () => {
  const { calls, stopPlayback } = createFixture();
  stopPlayback();
  await flushPromises();
  expect(calls.slice(1)).toEqual(['pause', 'remove', 'release', { interruptionMode: 'mixWithOthers' }]);
});

test.each([
  ['finishing', { playing: false, didJustFinish: true }, 1],
  ['an interruption', { playing: false }, 1],
  ['an error', { playing: false, error: 'Decoder failure' }, 1],
  ['buffering', { playing: false, isBuffering: true }, 0],
])('after %s (%j), onEnd has %i calls', (_name, status, expectedCallCount) => {
  const { emitStatus, onEnd } = createFixture();
  [{ playing: false }, { playing: true }, status, status].forEach(emitStatus);
  expect(onEnd).toHaveBeenCalledTimes(expectedCallCount);
});

test('a new playback ends the current one', () => {
  const { player, onEnd } = createFixture();
  player.play(ASSET, () => {});
  expect(onEnd).toHaveBeenCalledTimes(1);
});
