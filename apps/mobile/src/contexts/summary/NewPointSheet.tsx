import { useState, type ReactElement } from 'react';

import {
  useCreatePointMutation,
  useListSegmentsQuery,
  type PointKind,
  type Segment,
  type SummarySection,
} from '../../api/api.generated';
import { UserFacingError } from '../../api/errorMessages';
import { FormSheet, Text } from '../../design';
import type { OverlayProps } from '../../state/useOverlays';
import { MAX_POINT_LENGTH } from '../contextEdits';
import { findSourceCandidates } from './sourceCandidates';
import { SourcePicker } from './SourcePicker';

const FIELD_LABELS: Record<PointKind, string> = {
  summary: 'What was said',
  decision: 'What was decided',
  commitment: 'What needs doing',
};

interface NewPointSheetProps extends OverlayProps {
  title: string;
  contextId: string;
  kind: PointKind;
  section?: SummarySection;
}

/** Every point has a source segment, so the form offers the segments that match the typed text. */
export function NewPointSheet({
  contextId,
  kind,
  section,
  ...sheetProps
}: NewPointSheetProps): ReactElement {
  const { currentData } = useListSegmentsQuery({ id: contextId }, { skip: !sheetProps.isVisible });
  const [createPoint] = useCreatePointMutation();
  const [chosenSegmentId, setChosenSegmentId] = useState<string>();

  const segments = currentData?.items ?? [];
  const selectSource = (candidates: Segment[]): Segment | undefined =>
    candidates.find(segment => segment.id === chosenSegmentId) ?? candidates[0];

  async function addPoint(text: string): Promise<void> {
    const source = selectSource(findSourceCandidates(segments, text)) ?? segments[0];
    if (!source) throw new UserFacingError('The transcript hasn’t loaded. Check your connection.');
    const newPoint = { kind, section, text, sourceSegmentId: source.id };
    await createPoint({ id: contextId, newPoint }).unwrap();
    setChosenSegmentId(undefined);
  }

  function renderSourcePicker(text: string): ReactElement | null {
    if (text.trim() === '') return null;
    const candidates = findSourceCandidates(segments, text);
    const source = selectSource(candidates);
    if (!source) {
      return (
        <Text variant="detail" color="textSecondary">
          No line matches yet, so this will link to the start.
        </Text>
      );
    }
    return (
      <SourcePicker segments={candidates} selectedId={source.id} onSelect={setChosenSegmentId} />
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      multiline
      label={FIELD_LABELS[kind]}
      submitLabel="Add"
      maxLength={MAX_POINT_LENGTH}
      onSubmit={addPoint}
    >
      {renderSourcePicker}
    </FormSheet>
  );
}
