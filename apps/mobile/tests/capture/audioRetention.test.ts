import { signedOut } from '../../src/auth/authSlice';
import { currentUser, otherUser, personalWorkspace, teamWorkspace } from '../support';
import { digestAudio } from './support/audio';
import {
  advanceTime,
  launchApp,
  waitForTimeout,
  type CaptureHarness,
} from './support/captureHarness';

let app: CaptureHarness;

beforeEach(async () => {
  app = await launchApp();
});

function getLocalChunkCount() {
  return app.fakes.fileStore.files.size;
}

async function announceContextChange() {
  app.fakes.socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] });
  await advanceTime();
}

describe('local audio', () => {
  it.each([
    ['processing', 1],
    ['failed', 1],
    ['ready', 0],
  ])('of a %s context has %i chunks left', async (status, expectedChunkCount) => {
    const { contextId } = await app.recordCapture(10);

    app.server.contexts.get(contextId)!.status = status;
    await announceContextChange();

    expect(getLocalChunkCount()).toBe(expectedChunkCount);
  });

  it('is deleted when the owner deletes the context during processing', async () => {
    const { contextId } = await app.recordCapture(10);

    app.server.deleteContext(contextId);
    await announceContextChange();

    expect(getLocalChunkCount()).toBe(0);
  });

  it('is kept when the context is unreadable because the membership ended', async () => {
    await app.recordCapture(10);

    app.server.workspaceIds.delete(teamWorkspace.id);
    await announceContextChange();

    expect(getLocalChunkCount()).toBe(1);
  });

  it('is deleted, and recording ends, when a chunk gets 410', async () => {
    const contextId = await app.startCapture();
    await app.recordAudio(70);

    app.server.deleteContext(contextId);
    await app.recordAudio(60);

    expect(app.getCapture()).toMatchObject({ status: 'idle', outcomes: [{ reason: 'deleted' }] });
    expect(getLocalChunkCount()).toBe(0);
  });
});

describe('rejection', () => {
  function rejectSecondChunk(status: number) {
    app.server.intercept = (requestName, respond) =>
      requestName === 'chunk 1' ? new Response('<html>Refused</html>', { status }) : respond();
  }

  it.each([400, 403, 404, 410, 413])(
    'keeps the audio and the error after a proxy’s %i and a restart',
    async status => {
      rejectSecondChunk(status);
      await app.recordCapture(180);

      await app.crashAndRelaunch();

      expect(getLocalChunkCount()).toBe(3);
      expect(app.getPendingUploads()).toMatchObject([{ status: 'rejected' }]);
    }
  );

  it('delivers all 180 s on Retry once the size limit is lifted', async () => {
    rejectSecondChunk(413);
    const { contextId, audio } = await app.recordCapture(180);
    await app.crashAndRelaunch();
    app.server.intercept = null;

    await app.getService().retryUpload(contextId);
    await advanceTime();

    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });

  it('uploads to the personal workspace after the membership ends during the capture', async () => {
    const contextId = await app.startCapture();
    const audio = await app.recordAudio(70);
    app.server.workspaceIds.delete(teamWorkspace.id);
    await app.stopCapture();
    const [upload] = app.getPendingUploads();

    await app.getService().moveUpload(contextId, personalWorkspace.id);
    await advanceTime();

    expect(upload?.status).toBe('workspace_unavailable');
    expect(app.server.contexts.get(contextId)?.workspaceId).toBe(personalWorkspace.id);
    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });
});

describe('discard', () => {
  it('deletes the uploaded chunks and the local audio', async () => {
    await app.startCapture();
    await app.recordAudio(70);

    await app.getService().discardCapture();
    await advanceTime();

    expect(app.server.contexts.size).toBe(0);
    expect(getLocalChunkCount()).toBe(0);
  });

  it('deletes the context after an offline discard and a restart', async () => {
    await app.startCapture();
    await app.recordAudio(70);
    await app.setOnline(false);
    await app.getService().discardCapture();

    await app.crashAndRelaunch();
    await app.setOnline(true);

    expect(app.server.contexts.size).toBe(0);
  });

  it('deletes a context whose create was in flight', async () => {
    app.server.intercept = async (_requestName, respond) => {
      await waitForTimeout(2000);
      return respond();
    };
    const { contextId } = await app.recordCapture(10);

    await app.getService().discardUpload(contextId);
    await advanceTime(10_000);

    expect(app.server.requestNames).toEqual(['create', 'delete']);
    expect(app.server.contexts.size).toBe(0);
  });
});

describe('accounts', () => {
  const signOut = () => app.getStore().dispatch(signedOut());

  async function expireSession() {
    app.server.validTokens.clear();
    await app.setOnline(true);
  }

  it('keeps recording after a 401, and uploads after the next sign-in', async () => {
    const contextId = await app.startCapture();
    const before = await app.recordAudio(90);
    await expireSession();
    const after = await app.recordAudio(90);
    await app.stopCapture();
    const { hasExpired } = app.getStore().getState().auth;

    await app.signIn();

    expect(hasExpired).toBe(true);
    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(before, after) });
  });

  it.each([
    ['sign-out', signOut],
    ['session expiry', expireSession],
  ])('neither shows nor sends a capture to the next user after %s', async (_cause, endSession) => {
    await app.setOnline(false);
    await app.recordCapture(10);
    await endSession();
    await app.setOnline(true);
    app.server.requestNames.length = 0;

    await app.signIn(otherUser);
    await advanceTime(60_000);

    expect(app.getPendingUploads()).toEqual([]);
    expect(app.server.requestNames).toEqual([]);
  });

  it('uploads a held capture when its owner returns after another user', async () => {
    await app.setOnline(false);
    const { contextId, audio } = await app.recordCapture(10);
    await app.signIn(otherUser);
    await app.setOnline(true);

    await app.signIn(currentUser);

    expect(app.server.getFinishedAudio()).toEqual({ [contextId]: digestAudio(audio) });
  });

  it.each([
    ['its owner signs out', signOut],
    ['another user signs in', () => app.signIn(otherUser)],
  ])('stops and keeps a capture when %s', async (_cause, changeSession) => {
    await app.startCapture();
    await app.recordAudio(10);

    await changeSession();
    await advanceTime();

    expect(app.getCapture().status).toBe('idle');
    expect(getLocalChunkCount()).toBe(1);
  });

  it('erases the audio of a deleted account only', async () => {
    const { contextId } = await app.recordCapture(10);
    await app.signIn(otherUser);
    await app.recordCapture(10);
    await app.startCapture();
    await app.recordAudio(10);

    await app.getService().eraseUserAudio(otherUser.id);

    expect([...app.fakes.fileStore.files.keys()]).toEqual([expect.stringContaining(contextId)]);
  });
});
