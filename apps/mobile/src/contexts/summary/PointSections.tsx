import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Context, Point, PointKind } from '../../api/api.generated';
import { Panel, spacing, Text } from '../../design';
import { SummarySkeleton } from '../detail/ContextSkeleton';
import { useIsOwner } from '../useIsOwner';
import { AddPointButton } from './AddPointButton';
import { CommitmentRow } from './CommitmentRow';
import { PointRow } from './PointRow';
import { SectionHeading, SectionPlaceholder } from './SectionHeading';
import { SECTION_TITLES } from './sections';

interface PointSectionsProps {
  context: Context;
  onOpenSegment: (segmentId: string) => void;
}

export function PointSections({ context, onOpenSegment }: PointSectionsProps): ReactElement {
  const isOwner = useIsOwner(context);
  const [selectedPointId, setSelectedPointId] = useState<string | null>(null);
  const listPoints = (kind: PointKind): Point[] =>
    context.points.filter(point => point.kind === kind);
  const commitments = listPoints('commitment');

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setSelectedPointId(null));
    return () => subscription.remove();
  }, []);

  const renderHeading = (kind: PointKind, title: string, placeholder: string): ReactElement => (
    <>
      <SectionHeading
        title={title}
        action={isOwner && <AddPointButton context={context} kind={kind} />}
      />
      {listPoints(kind).length === 0 && <SectionPlaceholder text={placeholder} />}
    </>
  );
  const renderPoint = (point: Point): ReactElement => (
    <PointRow
      key={point.id}
      point={point}
      isEditable={isOwner}
      isSelected={point.id === selectedPointId}
      onSelect={() => setSelectedPointId(point.id)}
      onOpenSegment={onOpenSegment}
    />
  );
  const summarySections = context.sections.map(section => {
    const points = context.points.filter(point => point.section === section);
    return (
      <Fragment key={section}>
        {points.length > 0 && context.sections.length > 1 && (
          <Text variant="label" color="primary" style={styles.sectionTitle}>
            {SECTION_TITLES[section]}
          </Text>
        )}
        {points.map(renderPoint)}
      </Fragment>
    );
  });

  return (
    <>
      {renderHeading('summary', 'Summary', 'Nothing to sum up.')}
      {context.isSummaryPending ? <SummarySkeleton /> : summarySections}
      {renderHeading('decision', 'Decisions', 'No decisions heard.')}
      {listPoints('decision').map(renderPoint)}
      {renderHeading('commitment', 'Commitments', 'No promises heard.')}
      {commitments.length > 0 && (
        <Panel>
          {commitments.map(point => (
            <CommitmentRow
              key={point.id}
              context={context}
              point={point}
              onOpenSegment={onOpenSegment}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.sm },
});
