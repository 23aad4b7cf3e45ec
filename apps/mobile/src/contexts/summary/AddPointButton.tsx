import { useState, type ReactElement } from 'react';

import type { Context, PointKind, SummarySection } from '../../api/api.generated';
import { ActionSheet, IconButton } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { NewPointSheet } from './NewPointSheet';
import { SECTION_TITLES } from './sections';

const LABELS: Record<PointKind, string> = {
  summary: 'Add a point',
  decision: 'Add a decision',
  commitment: 'Add a to-do',
};

interface AddPointButtonProps {
  context: Context;
  kind: PointKind;
}

export function AddPointButton({ context, kind }: AddPointButtonProps): ReactElement {
  const { openOverlay, getOverlayProps } = useOverlays<'section' | 'form'>();
  const [section, setSection] = useState<SummarySection>();
  const needsSection = kind === 'summary' && context.sections.length > 1;

  const sectionActions = context.sections.map(option => ({
    label: SECTION_TITLES[option],
    onPress: () => {
      setSection(option);
      openOverlay('form');
    },
  }));

  return (
    <>
      <IconButton
        icon="plus"
        iconSize={20}
        color="textSecondary"
        label={LABELS[kind]}
        onPress={() => openOverlay(needsSection ? 'section' : 'form')}
      />
      <ActionSheet
        {...getOverlayProps('section')}
        title="Add a point to"
        actions={sectionActions}
      />
      <NewPointSheet
        {...getOverlayProps('form')}
        title={needsSection && section ? `Add to ${SECTION_TITLES[section]}` : LABELS[kind]}
        contextId={context.id}
        kind={kind}
        section={needsSection ? section : undefined}
      />
    </>
  );
}
