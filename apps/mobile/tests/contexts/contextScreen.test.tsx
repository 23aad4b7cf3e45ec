import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigateWhenReady } from '../../src/navigation/navigationRef';
import { getCurrentRoute, otherUser, pressButton } from '../support';
import { CONTEXT_ID, openContext } from './contextFixtures';

describe('a ready context', () => {
  it('shows only the sections that have points', async () => {
    await openContext();

    expect(await screen.findByText('Objections')).toBeOnTheScreen();
    expect(screen.queryByText('Needs')).toBeNull();
  });

  it("shows a commitment's owner and due date", async () => {
    await openContext();

    expect(await screen.findByText('You · Due Friday')).toBeOnTheScreen();
  });

  it('adds a to-do with the segment that matches its text', async () => {
    const { getBodies } = await openContext();
    await pressButton('Add a to-do');
    fireEvent.changeText(await screen.findByLabelText('What needs doing'), 'Check the quote');
    await screen.findByText('Where was this said?');

    await pressButton('Add');

    await waitFor(() =>
      expect(getBodies('POST /contexts/:id/points')).toEqual([
        { kind: 'commitment', text: 'Check the quote', sourceSegmentId: 'segment-1' },
      ])
    );
  });

  it('offers only the segments that share a word with a new point', async () => {
    await openContext();
    await pressButton('Add a decision');

    fireEvent.changeText(await screen.findByLabelText('What was decided'), 'It is a quote');

    expect(await screen.findByRole('radio')).toHaveTextContent(/I’ll send a quote/);
  });

  it('says so when a new point matches no segment', async () => {
    await openContext();
    await pressButton('Add a decision');

    fireEvent.changeText(await screen.findByLabelText('What was decided'), 'Lunch');

    expect(await screen.findByText(/No line matches/)).toBeOnTheScreen();
  });

  it('changes the type', async () => {
    const { context } = await openContext();
    await pressButton('More');
    await pressButton('Change type');

    await pressButton('Interview');

    await waitFor(() => expect(context.type).toBe('interview'));
  });

  it('sets a due date from a shortcut', async () => {
    const { getBodies } = await openContext();
    await pressButton('Options for Send the revised quote');
    await pressButton('Change the due date');

    await pressButton(/^Next week/);

    await waitFor(() =>
      expect(getBodies('PATCH /points/:id')).toEqual([{ dueDate: '2027-01-18' }])
    );
  });

  it('keeps both names when a replacement matches no segment', async () => {
    const { fakes } = await openContext();
    fakes.server.setResponse('POST /contexts/:id/replacements', { changedSegmentCount: 0 });
    await pressButton('More');
    await pressButton('Fix a misheard name');
    fireEvent.changeText(await screen.findByLabelText('Heard as'), 'Acne');
    fireEvent.changeText(screen.getByLabelText('Should be'), 'Acme');

    await pressButton('Replace all');

    await screen.findByText('No line says “Acne”.');
    expect(screen.getByLabelText('Should be')).toHaveDisplayValue('Acme');
  });

  it('hides an open sheet while a shortcut shows Capture', async () => {
    await openContext();
    await pressButton('More');
    await screen.findByText('Change type');

    act(() => navigateWhenReady('Capture'));

    await screen.findByRole('button', { name: 'Start recording' });
    expect(screen.queryByText('Change type')).toBeNull();
  });

  it('removes a topic tag', async () => {
    const { context } = await openContext({ topicTags: ['Acme', 'Pricing'] });

    await pressButton('Remove topic Acme');

    await waitFor(() => expect(context.topicTags).toEqual(['Pricing']));
  });

  it('returns to Home after a confirmed deletion', async () => {
    const { fakes } = await openContext();
    fakes.server.setResponse('DELETE /contexts/:id');
    await pressButton('More');
    await pressButton('Delete');

    await pressButton('Delete conversation');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
  });

  it('opens Ask with the context as its scope', async () => {
    await openContext();
    fireEvent.changeText(await screen.findByLabelText('Ask about this'), 'What is the fee?');

    await pressButton('Ask');

    expect(getCurrentRoute()?.params).toMatchObject({ scope: 'context', scopeId: CONTEXT_ID });
  });

  it('offers to remember the voice after "That’s me"', async () => {
    const { fakes, context } = await openContext({ needsSpeakerConfirmation: true });
    fakes.server.setResponse('GET /me/voice-profile', { isSaved: false });
    fakes.server.setResponse('PUT /contexts/:id/own-speaker', () => {
      context.needsSpeakerConfirmation = false;
    });

    await pressButton('That’s me: Speaker 1');

    expect(await screen.findByRole('button', { name: 'Remember my voice' })).toBeOnTheScreen();
  });
});

describe('a received context', () => {
  const receivedFields = { ownerId: otherUser.id, owner: otherUser, note: null, hasAudio: false };

  it('names who shared it', async () => {
    await openContext(receivedFields);

    expect(await screen.findByText('Shared by Theo Lind · Read-only')).toBeOnTheScreen();
  });

  it("opens a commitment's source with one press", async () => {
    await openContext(receivedFields);

    await pressButton('Show the source line at 0:09');

    expect(await screen.findByLabelText('Cited line: I’ll send a quote.')).toBeOnTheScreen();
  });

  it('has no editing controls', async () => {
    await openContext(receivedFields);
    await screen.findByText('Objections');

    expect(screen.queryAllByRole('button', { name: /More|Options|Add a|Acme renewal/ })).toEqual(
      []
    );
  });
});

describe('an unfinished context', () => {
  it('shows the summary once the server reports it ready', async () => {
    const { fakes, context } = await openContext({ status: 'processing' });
    await screen.findByText('Writing up…');

    context.status = 'ready';
    act(() => fakes.socket.receiveEvent('cache:invalidate', { tags: ['Contexts'] }));

    expect(await screen.findByText('Objections')).toBeOnTheScreen();
  });

  it('offers Retry after a failure', async () => {
    const { getBodies } = await openContext({
      status: 'failed',
      failureReason: 'transcription_failed',
    });

    await pressButton('Retry');

    await waitFor(() => expect(getBodies('POST /contexts/:id/retry')).toHaveLength(1));
  });

  it('offers a partial finish when the server allows it', async () => {
    const { getBodies } = await openContext({ status: 'recording', canFinishPartially: true });
    await pressButton('Finish with what arrived');

    await pressButton('Finish');

    await waitFor(() => expect(getBodies('POST /contexts/:id/finish-partially')).toHaveLength(1));
  });
});
