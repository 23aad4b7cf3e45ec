import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Citation } from '../../api/api.generated';
import { BottomSheet, Button, QuoteBlock, spacing } from '../../design';
import { describeCitation } from '../citations';

interface QuoteListProps {
  citations: Citation[];
  hasTitles: boolean;
  maxInlineCount: number;
  onOpen: (citation: Citation) => void;
}

/** Further quotes open in a sheet: expanding in place would move an inverted list's content. */
export function QuoteList({
  citations,
  hasTitles,
  maxInlineCount,
  onOpen,
}: QuoteListProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasOverflow = citations.length > maxInlineCount;
  const quotes = citations.map(citation => (
    <QuoteBlock
      key={citation.segmentId}
      quote={citation.quote}
      attribution={describeCitation(citation, hasTitles)}
      onPress={() => {
        setIsSheetVisible(false);
        onOpen(citation);
      }}
    />
  ));

  if (!hasOverflow) return <View style={styles.quotes}>{quotes}</View>;
  return (
    <View style={styles.quotes}>
      {quotes.slice(0, Math.max(1, maxInlineCount - 1))}
      <Button
        variant="text"
        size="small"
        icon="format-quote-close"
        label={`All ${citations.length} quotes`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.more}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Quotes"
      >
        {quotes}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  quotes: { gap: spacing.sm },
  more: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
});
