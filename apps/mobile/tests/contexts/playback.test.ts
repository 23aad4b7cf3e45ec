import { createPlayback } from '../../src/contexts/playback/playback';

const URL_LIFETIME_MS = 15 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestPlayback() {
  const track = {
    durationMs: 60_000,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setSpeed: jest.fn(),
    getPositionMs: jest.fn().mockResolvedValue(7000),
    release: jest.fn(),
  };
  const loadTrack = jest.fn().mockResolvedValue(track);
  const onFailure = jest.fn();
  const playback = createPlayback({ loadTrack, onFailure, getTimeMs: () => Date.now() });
  return { playback, track, loadTrack, onFailure };
}

async function startPlayback(stopAtMs?: number) {
  const setup = createTestPlayback();
  setup.playback.playFrom(5000, stopAtMs);
  await jest.advanceTimersByTimeAsync(0);
  return setup;
}

describe('createPlayback', () => {
  it('starts the track at the requested position', async () => {
    const { track } = await startPlayback();

    expect(track.seekTo).toHaveBeenCalledWith(5000);
  });

  it("follows the track's position", async () => {
    const { playback } = await startPlayback();

    await jest.advanceTimersByTimeAsync(1000);

    expect(playback.getState()).toMatchObject({ status: 'playing', positionMs: 7000 });
  });

  it('pauses at the end of a sample', async () => {
    const { playback } = await startPlayback(6000);

    await jest.advanceTimersByTimeAsync(1000);

    expect(playback.getState().status).toBe('paused');
  });

  it('does not play a track that loads after release', async () => {
    const { playback, track } = createTestPlayback();
    playback.playFrom(0);

    playback.release();
    await jest.advanceTimersByTimeAsync(0);

    expect(track.play).not.toHaveBeenCalled();
  });

  it('loads a new URL for a seek after the first has expired', async () => {
    const { playback, loadTrack } = await startPlayback();
    jest.setSystemTime(Date.now() + URL_LIFETIME_MS);

    playback.seekTo(1000);

    expect(loadTrack).toHaveBeenCalledTimes(2);
  });

  it('continues with a new URL when an expired one fails', async () => {
    const { playback, track } = await startPlayback();
    jest.setSystemTime(Date.now() + URL_LIFETIME_MS);
    const [onEnd] = track.play.mock.calls[0];

    onEnd(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(playback.getState().status).toBe('playing');
  });

  it('reports a track that fails to load', async () => {
    const { playback, loadTrack, onFailure } = createTestPlayback();
    loadTrack.mockRejectedValue(new Error('Network request failed'));

    playback.playFrom(0);
    await jest.advanceTimersByTimeAsync(0);

    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});
