import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support';
import { openContext } from './contextFixtures';

const FIRST_SEGMENT_TEXT = 'Honestly, it is too high.';

describe('the transcript', () => {
  it("opens at a point's source segment", async () => {
    await openContext();

    await pressButton('Show the source line at 0:04');

    expect(await screen.findByLabelText(`Cited line: ${FIRST_SEGMENT_TEXT}`)).toBeOnTheScreen();
  });

  it("corrects a segment's text", async () => {
    const { getBodies } = await openContext({}, 'segment-1');
    await pressButton(FIRST_SEGMENT_TEXT);
    await pressButton('Correct the text');
    fireEvent.changeText(await screen.findByLabelText('What was said'), 'It is too high.');

    await pressButton('Save');

    await waitFor(() =>
      expect(getBodies('PATCH /segments/segment-0')).toEqual([{ text: 'It is too high.' }])
    );
  });

  it('reassigns a segment to a new speaker', async () => {
    const { fakes, getBodies } = await openContext({}, 'segment-1');
    fakes.server.setResponse('POST /contexts/:id/speakers', { id: 'speaker-3' });
    await pressButton(FIRST_SEGMENT_TEXT);
    await pressButton('Change the speaker');

    await pressButton('Someone else');

    await waitFor(() =>
      expect(getBodies('PATCH /segments/segment-0')).toEqual([{ speakerId: 'speaker-3' }])
    );
  });

  it('names a speaker', async () => {
    const { getBodies } = await openContext({}, 'segment-1');
    await pressButton(/Speaker 1/);
    await pressButton('Add a name');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dana');

    await pressButton('Save');

    await waitFor(() => expect(getBodies('PATCH /speakers/speaker-1')).toEqual([{ name: 'Dana' }]));
  });

  it('seeks by 15 s on a screen reader’s increment action', async () => {
    await openContext();
    fireEvent.press(await screen.findByRole('tab', { name: 'Transcript' }));

    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0:15 of 42:00' });
  });

  it('plays from the signed URL', async () => {
    const { fakes } = await openContext({}, 'segment-1');
    fakes.server.setResponse('POST /contexts/:id/audio-url', { path: '/audio.wav?signature=s' });
    fakes.audioPlayer.loadTrack.mockReturnValue(new Promise(() => {}));

    await pressButton('Play');

    await waitFor(() =>
      expect(fakes.audioPlayer.loadTrack).toHaveBeenCalledWith(
        'https://saidso.test/audio.wav?signature=s'
      )
    );
  });
});
