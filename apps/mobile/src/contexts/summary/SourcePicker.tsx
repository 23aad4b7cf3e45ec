import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Segment } from '../../api/api.generated';
import { formatTimer, Icon, Panel, ROW_PADDING, spacing, Text, Touchable } from '../../design';

interface SourcePickerProps {
  segments: Segment[];
  selectedId: string;
  onSelect: (segmentId: string) => void;
}

export function SourcePicker({ segments, selectedId, onSelect }: SourcePickerProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      <Text variant="label" color="textSecondary">
        Where was this said?
      </Text>
      <Panel>
        {segments.map(({ id, text, startMs }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={styles.option}
          >
            <Icon
              name={id === selectedId ? 'radiobox-marked' : 'radiobox-blank'}
              color={id === selectedId ? 'primary' : 'textSecondary'}
              size={20}
            />
            <Text variant="detail" numberOfLines={id === selectedId ? 5 : 2} style={styles.text}>
              {text}
            </Text>
            <Text variant="detail" color="textSecondary">
              {formatTimer(startMs)}
            </Text>
          </Touchable>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
