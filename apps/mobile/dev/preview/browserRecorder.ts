import { SAMPLE_RATE_HZ } from '../../src/capture/audioFormat';
import type { PermissionResult } from '../../src/native/permissions';
import type { Recorder } from '../../src/native/recorder';
import { getSampleSpeed, getSelectedSampleUrl } from './audioSource';

const FRAME_SAMPLES = 2048;
const FRAME_MS = (FRAME_SAMPLES * 1000) / SAMPLE_RATE_HZ;
const NOISE_AMPLITUDE = 0.0003;

type SampleListener = (samples: Float32Array) => void;
type CloseInput = () => Promise<void> | void;

export function createBrowserRecorder(): Recorder {
  let closeInput: CloseInput | null = null;

  return {
    async start(onFrame) {
      const sampleUrl = getSelectedSampleUrl();
      const onSamples: SampleListener = samples => onFrame(encodePcm(samples));
      closeInput = await (sampleUrl ? openSample(sampleUrl, onSamples) : openMicrophone(onSamples));
    },
    async stop() {
      await closeInput?.();
      closeInput = null;
    },
  };
}

/** A sample needs no permission. A missing microphone counts as a denial. */
export async function requestBrowserMicrophone(): Promise<PermissionResult> {
  if (getSelectedSampleUrl()) return 'granted';
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException) return 'denied';
    throw error;
  }
}

async function openMicrophone(onSamples: SampleListener): Promise<CloseInput> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const processor = audioContext.createScriptProcessor(FRAME_SAMPLES, 1, 1);
  processor.onaudioprocess = event => onSamples(event.inputBuffer.getChannelData(0));
  audioContext.createMediaStreamSource(stream).connect(processor).connect(audioContext.destination);
  return () => {
    stopTracks(stream);
    return audioContext.close();
  };
}

/** Delivers the sample once, then the faint noise of a quiet room. */
async function openSample(url: string, onSamples: SampleListener): Promise<CloseInput> {
  const file = await (await fetch(url)).arrayBuffer();
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(file);
  const samples = audio.getChannelData(0);
  const noiseFrame = new Float32Array(FRAME_SAMPLES).map(generateNoise);
  let sampleOffset = 0;
  let dueMs = 0;
  let lastTickMs = performance.now();

  const interval = setInterval(() => {
    const nowMs = performance.now();
    dueMs += (nowMs - lastTickMs) * getSampleSpeed();
    lastTickMs = nowMs;
    for (; dueMs >= FRAME_MS; dueMs -= FRAME_MS, sampleOffset += FRAME_SAMPLES) {
      const frame = noiseFrame.slice();
      frame.set(samples.subarray(sampleOffset, sampleOffset + FRAME_SAMPLES));
      onSamples(frame);
    }
  }, FRAME_MS / 2);
  return () => clearInterval(interval);
}

function generateNoise(): number {
  return (Math.random() * 2 - 1) * NOISE_AMPLITUDE;
}

function encodePcm(samples: Float32Array): Uint8Array {
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = Math.max(-1, Math.min(1, samples[index] ?? 0)) * 0x7fff;
  }
  return new Uint8Array(pcm.buffer);
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
