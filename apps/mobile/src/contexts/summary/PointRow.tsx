import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../api/api.generated';
import { IconButton, spacing, Text } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { MAX_POINT_LENGTH, useSavePoint } from '../contextEdits';
import { EditableText } from '../editing/EditableText';
import { RemovePointDialog } from '../editing/RemovePointDialog';
import { SourceLink } from './SourceLink';

interface PointRowProps {
  point: Point;
  isEditable: boolean;
  /** The point that was edited last also offers its removal. */
  isSelected: boolean;
  onSelect: () => void;
  onOpenSegment: (segmentId: string) => void;
}

export function PointRow({
  point,
  isEditable,
  isSelected,
  onSelect,
  onOpenSegment,
}: PointRowProps): ReactElement {
  const savePoint = useSavePoint();
  const { openOverlay, getOverlayProps } = useOverlays<'remove'>();
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="bodySmall" color="textSecondary" style={styles.bullet}>
        •
      </Text>
      <EditableText
        label="Point"
        variant="bodySmall"
        value={point.text}
        maxLength={MAX_POINT_LENGTH}
        isEditable={isEditable}
        onEditStart={onSelect}
        onSave={text => savePoint(point.id, { text })}
      />
      <SourceLink point={point} onOpenSegment={onOpenSegment} />
      {isSelected && (
        <View style={styles.remove}>
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            color="textSecondary"
            label="Remove point"
            onPress={() => openOverlay('remove')}
          />
          <RemovePointDialog {...getOverlayProps('remove')} point={point} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row', marginRight: -10, paddingVertical: 5 },
  bullet: { marginRight: spacing.sm },
  remove: { marginLeft: 'auto', marginVertical: -11 },
});
