import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { AskTurn, Citation, Rating } from '../../api/api.generated';
import { BottomSheet, Icon, QuoteBlock, spacing, Text } from '../../design';
import { describeCitation, listSources } from '../citations';
import { AnswerActions } from './AnswerActions';
import { AnswerText } from './AnswerText';
import { QuoteList } from './QuoteList';
import { SourceChips } from './SourceChips';

interface AnswerViewProps {
  text: string;
  details: Pick<AskTurn, 'answerStatus' | 'emphasis' | 'citations' | 'rating'>;
  onRate: (rating: Rating) => Promise<unknown>;
  /** `bubble` is the compact form inside a chat message. */
  variant?: 'page' | 'bubble';
}

/** An answer with its quotes, sources and actions, in Ask and in an agent's message. */
export function AnswerView({
  text,
  details,
  onRate,
  variant = 'page',
}: AnswerViewProps): ReactElement {
  const navigation = useNavigation();
  const [unshared, setUnshared] = useState({ segmentId: '', isVisible: false });
  const { answerStatus, citations, emphasis, rating } = details;
  const textVariant = variant === 'page' ? 'body' : 'bodySmall';
  const sources = listSources(citations);
  const unsharedCitation = citations.find(({ segmentId }) => segmentId === unshared.segmentId);

  function openCitation({ canOpen, contextId, segmentId }: Citation): void {
    Keyboard.dismiss();
    if (canOpen) navigation.navigate('Context', { contextId, segmentId });
    else setUnshared({ segmentId, isVisible: true });
  }

  if (answerStatus === 'source_removed') {
    return (
      <View style={styles.removed}>
        <Icon name="link-variant-off" size={18} color="textSecondary" />
        <Text variant={textVariant} color="textSecondary">
          Source removed
        </Text>
      </View>
    );
  }
  return (
    <View>
      <AnswerText text={text} ranges={emphasis} variant={textVariant} />
      {citations.length > 0 && (
        <View style={styles.sources}>
          <QuoteList
            citations={citations}
            maxInlineCount={variant === 'page' ? 3 : 1}
            hasTitles={variant === 'page' || sources.length > 1}
            onOpen={openCitation}
          />
          <SourceChips sources={sources} onOpen={openCitation} />
        </View>
      )}
      <AnswerActions text={text} rating={rating} onRate={onRate} />
      {citations.some(citation => !citation.canOpen) && (
        <BottomSheet
          isVisible={unshared.isVisible}
          onClose={() => setUnshared({ ...unshared, isVisible: false })}
          title="Not shared with you"
          description="You can read this line, but the rest of the conversation hasn’t been shared with you."
        >
          {unsharedCitation && (
            <QuoteBlock
              quote={unsharedCitation.quote}
              attribution={describeCitation(unsharedCitation)}
            />
          )}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removed: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  sources: { gap: spacing.xs, marginTop: spacing.md },
});
