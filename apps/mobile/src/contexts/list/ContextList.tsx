import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelList, QueryView } from '../../design';
import { ContextRow } from './ContextRow';
import type { ContextListRow } from './daySections';
import { PendingUploadRow } from './PendingUploadRow';
import type { ContextSections } from './useContextSections';

interface ContextListProps {
  list: ContextSections;
  emptyState: ReactNode;
  footer?: ReactElement;
  bottomPadding?: number;
}

export function ContextList({
  list,
  emptyState,
  footer,
  bottomPadding,
}: ContextListProps): ReactElement {
  // Rows scroll under a floating control, but the error state stays above it.
  const hasFailed = list.currentData === undefined && list.error !== undefined;
  const paddingBottom = hasFailed ? bottomPadding : 0;
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <QueryView query={list} isEmpty={sections => sections.length === 0} emptyState={emptyState}>
        {sections => (
          <PanelList
            sections={sections}
            getKey={item => item.id}
            renderRow={renderRow}
            onRefresh={list.refetch}
            onEndReached={list.loadMore}
            isLoadingMore={list.isLoadingMore}
            footer={footer}
            bottomPadding={bottomPadding}
          />
        )}
      </QueryView>
    </View>
  );
}

function renderRow({ kind, value }: ContextListRow): ReactElement {
  return kind === 'context' ? <ContextRow context={value} /> : <PendingUploadRow upload={value} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
