import type { AudioPlayer } from '../../src/native/audioPlayer';

export const browserAudioPlayer: AudioPlayer = {
  async loadTrack(url) {
    const audio = Object.assign(new Audio(), { crossOrigin: 'anonymous', src: url });
    await new Promise((resolve, reject) => {
      audio.addEventListener('loadedmetadata', resolve);
      audio.addEventListener('error', () =>
        reject(new Error(`Audio failed to load: ${audio.error?.message}`))
      );
    });

    return {
      durationMs: audio.duration * 1000,
      play(onEnd) {
        audio.onended = () => onEnd(true);
        audio.onerror = () => onEnd(false);
        audio.play().catch(() => onEnd(false));
      },
      pause: () => audio.pause(),
      seekTo(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      setSpeed(speed) {
        audio.playbackRate = speed;
      },
      getPositionMs: () => Promise.resolve(audio.currentTime * 1000),
      release() {
        audio.removeAttribute('src');
        audio.load();
      },
    };
  },
};
