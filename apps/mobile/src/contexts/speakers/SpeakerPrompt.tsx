import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  useListSegmentsQuery,
  useSetOwnSpeakerMutation,
  type Context,
  type Segment,
} from '../../api/api.generated';
import { Button, createThemedStyles, Panel, ROW_PADDING, Text, useErrorToast } from '../../design';
import type { Playback } from '../playback/playback';
import { RememberVoiceCard } from './RememberVoiceCard';
import { SpeakerSampleRow } from './SpeakerSampleRow';
import { useDisplaySpeakers } from './useDisplaySpeakers';

interface SpeakerPromptProps {
  context: Context;
  playback: Playback | null;
}

/** Asks which speaker is the owner, and then offers to remember that voice. */
export function SpeakerPrompt({ context, playback }: SpeakerPromptProps): ReactElement | null {
  const { id, needsSpeakerConfirmation } = context;
  const styles = useStyles();
  const showError = useErrorToast();
  const speakers = useDisplaySpeakers(context).filter(({ userId }) => userId !== context.ownerId);
  const { currentData } = useListSegmentsQuery({ id }, { skip: !needsSpeakerConfirmation });
  const [setOwnSpeaker, { isLoading }] = useSetOwnSpeakerMutation();
  const [chosenSpeakerId, setChosenSpeakerId] = useState<string | null>(null);

  if (!needsSpeakerConfirmation) {
    return chosenSpeakerId && context.hasAudio ? <RememberVoiceCard contextId={id} /> : null;
  }

  function chooseSpeaker(speakerId: string | null): void {
    playback?.pause();
    setChosenSpeakerId(speakerId);
    setOwnSpeaker({ id, body: { speakerId } }).unwrap().catch(showError);
  }

  return (
    <Panel>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle">
          Is this you?
        </Text>
        <Text variant="detail" color="textSecondary">
          Your promises go to your to-dos.
        </Text>
      </View>
      {speakers.map(speaker => (
        <SpeakerSampleRow
          key={speaker.id}
          speaker={speaker}
          sample={findSample(context, currentData?.items ?? [], speaker.id)}
          playback={playback}
          isSaving={isLoading && chosenSpeakerId === speaker.id}
          onChoose={() => chooseSpeaker(speaker.id)}
        />
      ))}
      <Button
        label="I didn’t speak"
        variant="mutedText"
        size="small"
        isLoading={isLoading && chosenSpeakerId === null}
        onPress={() => chooseSpeaker(null)}
      />
    </Panel>
  );
}

/** Prefers a segment with one of the speaker's commitments, and then their longest segment. */
function findSample(context: Context, segments: Segment[], speakerId: string): Segment | undefined {
  const spokenSegments = segments.filter(segment => segment.speakerId === speakerId);
  const commitment = context.points.find(point => point.ownerSpeakerId === speakerId);
  return (
    spokenSegments.find(segment => segment.id === commitment?.sourceSegmentId) ??
    spokenSegments.sort((left, right) => right.text.length - left.text.length)[0]
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.primaryContainer, padding: ROW_PADDING },
}));
