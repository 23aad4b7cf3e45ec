import { nativeModules } from './support/fakeNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createStreamingAudioPlayer } from '../../src/native/adapters/streamingAudioPlayer';

const AUDIO_URL = 'https://saidso.example.com/audio.wav';

async function loadTrack() {
  const player = createStreamingAudioPlayer();
  return { player, track: await player.loadTrack(AUDIO_URL), onEnd: jest.fn() };
}

it('resolves a track with its duration', async () => {
  const { track } = await loadTrack();

  expect(track.durationMs).toBe(90_000);
});

it('reports an end event only to its own track', async () => {
  const { player, track, onEnd } = await loadTrack();
  const otherTrack = await player.loadTrack(AUDIO_URL);
  const onOtherEnd = jest.fn();
  track.play(onEnd);
  otherTrack.play(onOtherEnd);

  DeviceEventEmitter.emit('playbackEnd', { trackId: '1', isSuccess: false });

  expect(onEnd).toHaveBeenCalledWith(false);
  expect(onOtherEnd).not.toHaveBeenCalled();
});

it('reports no end after release', async () => {
  const { track, onEnd } = await loadTrack();
  track.play(onEnd);
  track.release();

  DeviceEventEmitter.emit('playbackEnd', { trackId: '1', isSuccess: true });

  expect(onEnd).not.toHaveBeenCalled();
});

it('stops a playing track when playback is blocked', async () => {
  const { player, track, onEnd } = await loadTrack();
  track.play(onEnd);

  player.setPlaybackBlocked(true);

  expect(nativeModules.AudioStream.pauseTrack).toHaveBeenCalledWith('1');
  expect(onEnd).toHaveBeenCalledWith(true);
});

it('refuses to play while playback is blocked', async () => {
  const { player, track, onEnd } = await loadTrack();
  player.setPlaybackBlocked(true);

  track.play(onEnd);

  expect(nativeModules.AudioStream.playTrack).not.toHaveBeenCalled();
  expect(onEnd).toHaveBeenCalledWith(false);
});
