import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../api/api.generated';
import { Button, spacing, Text } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { MAX_POINT_LENGTH, useSavePoint } from '../contextEdits';
import { EditableText } from '../editing/EditableText';
import { RemovePointDialog } from '../editing/RemovePointDialog';
import { SourceLink } from './SourceLink';

interface PointRowProps {
  point: Point;
  isEditable: boolean;
  /** The point that is being edited also offers its removal. */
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
    <>
      <View style={styles.row}>
        <Text aria-hidden variant="bodySmall" color="textSecondary" style={styles.bullet}>
          •
        </Text>
        <View style={styles.text}>
          <EditableText
            label="Point"
            variant="bodySmall"
            value={point.text}
            maxLength={MAX_POINT_LENGTH}
            isEditable={isEditable}
            onEditStart={onSelect}
            onSave={text => savePoint(point.id, { text })}
          />
        </View>
        <SourceLink point={point} onOpenSegment={onOpenSegment} />
      </View>
      {isSelected && (
        <Button
          label="Remove point"
          icon="trash-can-outline"
          variant="mutedText"
          size="small"
          onPress={() => openOverlay('remove')}
          style={styles.remove}
        />
      )}
      <RemovePointDialog {...getOverlayProps('remove')} title="Remove this point?" point={point} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row', paddingVertical: 5 },
  bullet: { marginRight: spacing.sm },
  text: { flex: 1 },
  remove: { alignSelf: 'flex-start', marginLeft: 6 },
});
