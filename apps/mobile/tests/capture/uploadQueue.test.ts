import { Settings } from 'luxon';

import { createErrorResponse } from '../support';
import { digestAudio } from './support/audio';
import { advanceTime, launchApp, type CaptureHarness } from './support/captureHarness';

let app: CaptureHarness;

beforeEach(async () => {
  app = await launchApp();
});

function failAllRequests(status: number) {
  app.server.intercept = () => createErrorResponse(status, 'failed');
}

function loseFirstResponse(lostRequestName: string) {
  app.server.intercept = (requestName, respond) => {
    const response = respond();
    if (requestName !== lostRequestName) return response;
    app.server.intercept = null;
    throw new TypeError('Network request failed');
  };
}

describe('delivery', () => {
  it('sends complete chunks during the capture', async () => {
    await app.startCapture();
    await app.recordAudio(130);

    expect(app.server.requestNames).toEqual(['create', 'chunk 0', 'chunk 1']);
  });

  it('keeps two offline captures apart', async () => {
    await app.setOnline(false);
    const first = await app.recordCapture(70);
    const second = await app.recordCapture(20);

    await app.setOnline(true);

    expect(app.server.getFinishedAudio()).toEqual({
      [first.contextId]: digestAudio(first.audio),
      [second.contextId]: digestAudio(second.audio),
    });
  });

  it.each(['create', 'chunk 0', 'finish'])(
    'repeats %s after a lost response',
    async requestName => {
      loseFirstResponse(requestName);

      const { contextId, audio } = await app.recordCapture(70);
      await advanceTime(1000);

      expect(app.server.requestNames.filter(name => name === requestName)).toHaveLength(2);
      expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
    }
  );

  it('resends the chunks that finish reports as missing', async () => {
    const contextId = await app.startCapture();
    const audio = await app.recordAudio(150);
    app.server.contexts.get(contextId)!.chunks[1] = undefined;

    await app.stopCapture();

    expect(app.server.requestNames.slice(-3)).toEqual(['finish', 'chunk 1', 'finish']);
    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });

  it('uploads everything again to a server that lost the context', async () => {
    const { contextId, audio } = await app.recordCapture(70);
    app.server.contexts.clear();

    await app.crashAndRelaunch();

    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });

  it('reports progress in chunks', async () => {
    app.server.intercept = (name, respond) =>
      name === 'chunk 1' ? new Promise(() => {}) : respond();

    await app.recordCapture(130);

    expect(app.getPendingUploads()).toMatchObject([
      { statusText: 'Uploading 2 of 3', progress: 1 / 3 },
    ]);
  });

  it.each([
    ['Asia/Tokyo', '2027-01-11T22:00:00.000Z'],
    ['America/Los_Angeles', '2027-01-12T07:30:00.000Z'],
  ])(
    'sends the start time and the zone %s when uploading a day later',
    async (timeZone, startedAt) => {
      await app.setOnline(false);
      Settings.defaultZone = timeZone;
      app.fakes.clock.getTimeMs.mockReturnValue(Date.parse(startedAt));
      const { contextId } = await app.recordCapture(10);
      Settings.defaultZone = 'UTC';
      app.fakes.clock.getTimeMs.mockReturnValue(Date.parse(startedAt) + 24 * 3_600_000);

      await app.setOnline(true);

      expect(app.server.contexts.get(contextId)).toMatchObject({ startedAt, timeZone });
    }
  );
});

describe('retry', () => {
  it.each([408, 429, 500, 503])('waits for a connection after status %i', async status => {
    failAllRequests(status);

    await app.recordCapture(10);

    expect(app.getPendingUploads()).toMatchObject([{ statusText: 'Waiting for connection' }]);
  });

  it('doubles the delay up to 30 s', async () => {
    const attemptTimesMs: number[] = [];
    app.server.intercept = () => {
      attemptTimesMs.push(Date.now());
      return createErrorResponse(500, 'internal_error');
    };

    await app.recordCapture(10);
    await advanceTime(100_000);

    const delaysMs = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - attemptTimesMs[index]!);
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it.each([
    ['reconnection', () => app.setOnline(true)],
    ['foregrounding', () => Promise.resolve(app.fakes.appLifecycle.setForeground(true))],
    ['relaunch', () => app.crashAndRelaunch()],
  ])('skips the delay on %s', async (_eventName, triggerEvent) => {
    failAllRequests(500);
    const { contextId, audio } = await app.recordCapture(10);
    app.server.intercept = null;

    await triggerEvent();
    await advanceTime();

    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });

  it('uploads other captures while one keeps failing', async () => {
    app.server.intercept = (requestName, respond) =>
      requestName === 'chunk 1' ? createErrorResponse(500, 'internal_error') : respond();
    await app.recordCapture(70);

    const { contextId, audio } = await app.recordCapture(10);

    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });
});

describe('details', () => {
  const details = { spaceId: 'space-acme', isPrivate: true, note: 'Ask about pricing' };

  it('sends details edited after create, before finish', async () => {
    const contextId = await app.startCapture();
    await app.recordAudio(70);

    await app.getService().updateDetails(contextId, details);
    await app.stopCapture();

    expect(app.server.requestNames).toEqual(['create', 'chunk 0', 'update', 'chunk 1', 'finish']);
    expect(app.server.contexts.get(contextId)).toMatchObject(details);
  });

  it('sends details edited after a create whose response was lost', async () => {
    loseFirstResponse('create');
    const contextId = await app.startCapture();
    await app.recordAudio(60);

    await app.getService().updateDetails(contextId, details);
    await app.stopCapture();

    expect(app.server.contexts.get(contextId)).toMatchObject(details);
  });

  it('keeps details through a crash', async () => {
    const contextId = await app.startCapture();
    await app.recordAudio(10);
    await app.getService().updateDetails(contextId, details);

    await app.crashAndRelaunch();

    expect(app.server.contexts.get(contextId)).toMatchObject(details);
  });

  it('leaves the context unfiled when its Space was deleted', async () => {
    const contextId = await app.startCapture();
    await app.recordAudio(70);
    await app.getService().updateDetails(contextId, details);
    app.server.intercept = () => {
      app.server.intercept = null;
      return createErrorResponse(404, 'space_not_found');
    };

    await app.stopCapture();

    expect(app.server.contexts.get(contextId)).toMatchObject({
      ...details,
      spaceId: null,
      chunkCount: 2,
    });
  });
});
