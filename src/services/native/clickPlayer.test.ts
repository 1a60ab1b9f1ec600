import { createClickPlayer } from './clickPlayer';

const ASSET = 1;

function createFixture() {
  const calls = [];
  const recordOnCompletion = (call) => new Promise(setImmediate).then(() => void calls.push(call));
  const audio = {
    setAudioModeAsync: recordOnCompletion,
    createAudioPlayer: jest.fn(() => ({
      seekTo: () => recordOnCompletion('seek'),
      play: () => void calls.push('play'),
    })),
  };
  return { calls, audio, playClick: createClickPlayer(audio, ASSET) };
}

test("the first click waits until the audio mode mixes with other apps' audio", async () => {
  const { calls, playClick } = createFixture();
  await playClick();
  expect(calls).toEqual([{ interruptionMode: 'mixWithOthers' }, 'seek', 'play']);
});

test('a later click plays only after its seek has completed', async () => {
  const { calls, playClick } = createFixture();
  await playClick();
  await playClick();
  expect(calls.slice(3)).toEqual(['seek', 'play']);
});

test('concurrent clicks share one player', async () => {
  const { audio, playClick } = createFixture();
  await Promise.all([playClick(), playClick()]);
  expect(audio.createAudioPlayer).toHaveBeenCalledTimes(1);
});
