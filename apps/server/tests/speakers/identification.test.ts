import { describe, expect, it } from 'vitest';

import { createReadyContext, uploadCapture, waitForStatus } from '../support/contexts.js';
import { encodeSpeech } from '../support/fake-speech.js';
import { useTestServer } from '../support/test-server.js';
import { addMember, createTeam, createUser } from '../support/users.js';

useTestServer();

/** Returns the index of the speaker identified as Maya Okafor, or -1. */
async function identifyOwner(script: [speaker: string, text: string][], extraMemberName?: string) {
  const { owner, workspace } = await createTeam();
  if (extraMemberName) {
    await addMember(workspace, await createUser({ displayName: extraMemberName }));
  }
  const segments = script.map(([speaker, text]) => ({ speaker, text }));
  const context = await createReadyContext({ owner, workspace, segments });
  return context.speakers.findIndex(speaker => speaker.userId === owner.id);
}

describe('the capturing user', () => {
  it('is the only speaker', async () => {
    const owner = await createUser();

    const contextId = await uploadCapture({ owner, chunks: [encodeSpeech('Buy milk.')] });

    const { speakers } = await waitForStatus(owner, contextId, 'ready');
    expect(speakers).toMatchObject([{ userId: owner.id }]);
  });

  it('is not the only speaker when that speaker has another name', async () => {
    expect(await identifyOwner([['Dana', 'Call me back.']])).toBe(-1);
  });

  it('is the speaker with their self-introduction', async () => {
    const speakerIndex = await identifyOwner([
      ['Speaker 1', 'Good morning.'],
      ['Speaker 2', 'Hi, my name is Maya.'],
    ]);

    expect(speakerIndex).toBe(1);
  });

  it('is the speaker who answers when addressed', async () => {
    const speakerIndex = await identifyOwner([
      ['Speaker 1', 'Maya, what about you?'],
      ['Speaker 2', 'I finished the search page.'],
    ]);

    expect(speakerIndex).toBe(1);
  });

  it('is the imported speaker with their first name', async () => {
    const speakerIndex = await identifyOwner([
      ['Dana', 'Good morning.'],
      ['MAYA', 'Hello.'],
    ]);

    expect(speakerIndex).toBe(1);
  });

  it('is not identified by a first name that another member shares', async () => {
    expect(await identifyOwner([['Maya', 'Hello.']], 'Maya Chen')).toBe(-1);
  });

  it('is not identified without evidence', async () => {
    const speakerIndex = await identifyOwner([
      ['Speaker 1', 'Good morning.'],
      ['Speaker 2', 'Hello.'],
    ]);

    expect(speakerIndex).toBe(-1);
  });
});
