import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context, Point } from '../../api/api.generated';
import { ActionSheet, Avatar, spacing, Text } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { useTodayMs } from '../../state/useTodayMs';
import { CommitmentMenu } from '../../todos/CommitmentMenu';
import { CompletableRow } from '../../todos/CompletableRow';
import { describeDueDate } from '../../todos/dueDates';
import { useCompletion } from '../../todos/useCompletion';
import { MAX_POINT_LENGTH, useSavePoint } from '../contextEdits';
import { EditableText } from '../editing/EditableText';
import { toSpeakerAction } from '../speakers/speakerActions';
import { useDisplaySpeakers } from '../speakers/useDisplaySpeakers';
import { useIsOwner } from '../useIsOwner';
import { SourceLink } from './SourceLink';

interface CommitmentRowProps {
  context: Context;
  point: Point;
  onOpenSegment: (segmentId: string) => void;
}

export function CommitmentRow({ context, point, onOpenSegment }: CommitmentRowProps): ReactElement {
  const isOwner = useIsOwner(context);
  const savePoint = useSavePoint();
  const todayMs = useTodayMs();
  const { isDone, setDone } = useCompletion(point);
  const { openOverlay, getOverlayProps } = useOverlays<'owner'>();
  const speakers = useDisplaySpeakers(context);
  const speaker = speakers.find(({ id }) => id === point.ownerSpeakerId);
  const dueText = point.dueDate ? ` · ${describeDueDate(point.dueDate, todayMs)}` : '';

  const ownerActions = speakers.map(option => ({
    ...toSpeakerAction(option),
    isSelected: option === speaker,
    onPress: () => savePoint(point.id, { ownerSpeakerId: option.id }),
  }));

  return (
    <CompletableRow text={point.text} isDone={isDone} onDoneChange={isOwner ? setDone : undefined}>
      <View style={styles.texts}>
        <EditableText
          label="Commitment"
          variant="rowTitle"
          color={isDone ? 'textSecondary' : 'text'}
          value={point.text}
          maxLength={MAX_POINT_LENGTH}
          isEditable={isOwner}
          onSave={text => savePoint(point.id, { text })}
        />
        <View style={styles.owner}>
          {speaker && <Avatar name={speaker.displayName} color={speaker.color} size={20} />}
          <Text variant="detail" color="textSecondary" style={styles.ownerText}>
            {`${speaker?.title ?? 'Unassigned'}${dueText}`}
          </Text>
        </View>
      </View>
      {isOwner ? (
        <CommitmentMenu
          commitment={point}
          onOpenSource={() => onOpenSegment(point.sourceSegmentId)}
          onChangeOwner={() => openOverlay('owner')}
        />
      ) : (
        <SourceLink point={point} onOpenSegment={onOpenSegment} />
      )}
      <ActionSheet
        {...getOverlayProps('owner')}
        title="Who promised this?"
        actions={ownerActions}
      />
    </CompletableRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  owner: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  ownerText: { flex: 1 },
});
