import { nativeModules } from './support/fakeNativeModules';

import { DeviceEventEmitter } from 'react-native';

import { createMicrophoneRecorder } from '../../src/native/adapters/microphoneRecorder';

it('records 16 kHz mono 16-bit audio', async () => {
  await createMicrophoneRecorder(jest.fn()).start(jest.fn());

  expect(nativeModules.RNAudioRecord.init).toHaveBeenCalledWith({
    sampleRate: 16_000,
    channels: 1,
    bitsPerSample: 16,
  });
});

it('decodes each frame from base64', async () => {
  const onFrame = jest.fn();
  await createMicrophoneRecorder(jest.fn()).start(onFrame);

  DeviceEventEmitter.emit('data', 'AAH/gA==');

  expect(onFrame).toHaveBeenCalledWith(Uint8Array.of(0, 1, 255, 128));
});

it('delivers a frame once after a restart', async () => {
  const onFrame = jest.fn();
  const recorder = createMicrophoneRecorder(jest.fn());
  await recorder.start(onFrame);
  await recorder.stop();
  await recorder.start(onFrame);

  DeviceEventEmitter.emit('data', 'AAA=');

  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('blocks playback from start to stop', async () => {
  const setPlaybackBlocked = jest.fn();
  const recorder = createMicrophoneRecorder(setPlaybackBlocked);

  await recorder.start(jest.fn());
  await recorder.stop();

  expect(setPlaybackBlocked.mock.calls).toEqual([[true], [false]]);
});

it('rejects and unblocks playback when the microphone is unavailable', async () => {
  const setPlaybackBlocked = jest.fn();
  nativeModules.RNAudioRecord.start.mockRejectedValueOnce(new Error('start_failed'));

  const start = createMicrophoneRecorder(setPlaybackBlocked).start(jest.fn());

  await expect(start).rejects.toThrow('start_failed');
  expect(setPlaybackBlocked).toHaveBeenLastCalledWith(false);
});
