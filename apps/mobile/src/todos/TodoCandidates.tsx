import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetOwnSpeakerMutation, type TodoCandidate } from '../api/api.generated';
import {
  Button,
  conversationTypeStyles,
  IconTile,
  ListRow,
  Panel,
  SectionLabel,
  spacing,
  useErrorToast,
} from '../design';

interface TodoCandidatesProps {
  candidates: TodoCandidate[];
}

/** The commitments of contexts in which the user's speaker is not confirmed yet. */
export function TodoCandidates({ candidates }: TodoCandidatesProps): ReactElement | null {
  if (candidates.length === 0) return null;
  return (
    <>
      <SectionLabel title="Are these yours?" color="primary" />
      <View style={styles.panels}>
        {candidates.map(candidate => (
          <CandidatePanel key={candidate.contextId} candidate={candidate} />
        ))}
      </View>
    </>
  );
}

function CandidatePanel({ candidate }: { candidate: TodoCandidate }): ReactElement {
  const { contextId } = candidate;
  const { icon, color } = conversationTypeStyles[candidate.contextType];
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [setOwnSpeaker, { isLoading, originalArgs }] = useSetOwnSpeakerMutation();

  function confirmSpeaker(speakerId: string | null): void {
    setOwnSpeaker({ id: contextId, body: { speakerId } }).unwrap().catch(showError);
  }

  return (
    <Panel>
      <ListRow
        hasChevron
        title={candidate.contextTitle}
        titleLineCount={1}
        leading={<IconTile icon={icon} color={color} size={32} />}
        onPress={() => navigation.navigate('Context', { contextId })}
      />
      {candidate.commitments.map(({ id, text, speakerId, speakerName }) => (
        <ListRow
          key={id}
          title={text}
          detail={speakerName}
          action={
            <Button
              label="That’s me"
              accessibilityLabel={`That’s me: ${text}`}
              variant="tonal"
              size="small"
              isLoading={isLoading && originalArgs?.body.speakerId === speakerId}
              onPress={() => confirmSpeaker(speakerId)}
            />
          }
        />
      ))}
      <Button
        label="None are mine"
        variant="mutedText"
        size="small"
        isLoading={isLoading && originalArgs?.body.speakerId === null}
        onPress={() => confirmSpeaker(null)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panels: { gap: spacing.md },
});
