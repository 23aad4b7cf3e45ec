import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Citation } from '../../api/api.generated';
import { BottomSheet, Chip, conversationTypeStyles, Panel, spacing } from '../../design';
import { SourceRow } from './SourceRow';

const MAX_CHIP_COUNT = 3;

interface SourceChipsProps {
  /** One citation per context. */
  sources: Citation[];
  onOpen: (source: Citation) => void;
}

export function SourceChips({ sources, onOpen }: SourceChipsProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hiddenCount = sources.length - MAX_CHIP_COUNT;

  function openFromSheet(source: Citation): void {
    setIsSheetVisible(false);
    onOpen(source);
  }

  return (
    <View style={styles.chips}>
      {sources.slice(0, MAX_CHIP_COUNT).map(source => (
        <Chip
          key={source.contextId}
          icon={source.canOpen ? conversationTypeStyles[source.contextType].icon : 'lock-outline'}
          label={source.contextTitle}
          accessibilityLabel={`Source: ${source.contextTitle}`}
          onPress={() => onOpen(source)}
        />
      ))}
      {hiddenCount > 0 && (
        <>
          <Chip label={`+${hiddenCount} more`} onPress={() => setIsSheetVisible(true)} />
          <BottomSheet
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
            title="Sources"
          >
            <Panel>
              {sources.map(source => (
                <SourceRow
                  key={source.contextId}
                  source={source}
                  onPress={() => openFromSheet(source)}
                />
              ))}
            </Panel>
          </BottomSheet>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
