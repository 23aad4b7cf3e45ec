import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { SearchMatch, TitleMatch } from '../../api/api.generated';
import { EmptyState, formatDay, PanelList, QueryView } from '../../design';
import { useTodayMs } from '../../state/useTodayMs';
import type { KeywordMatches } from '../useKeywordMatches';
import { SearchMatchRow } from './SearchMatchRow';
import { SourceRow } from './SourceRow';

type Row = SearchMatch | TitleMatch;

interface Section {
  key: string;
  title: string;
  data: Row[];
}

export function SearchResults({ matches }: { matches: KeywordMatches }): ReactElement {
  const navigation = useNavigation();
  const todayMs = useTodayMs();
  const { titleMatches } = matches;

  function openContext(contextId: string, segmentId?: string): void {
    Keyboard.dismiss();
    navigation.navigate('Context', { contextId, segmentId });
  }

  function renderRow(row: Row): ReactElement {
    return 'segmentId' in row ? (
      <SearchMatchRow match={row} onPress={() => openContext(row.contextId, row.segmentId)} />
    ) : (
      <SourceRow source={row} onPress={() => openContext(row.contextId)} />
    );
  }

  return (
    <QueryView
      query={matches}
      isEmpty={items => items.length + titleMatches.length === 0}
      emptyState={
        <EmptyState
          illustration="search"
          tone="muted"
          title="No exact matches"
          message="Send it as a question to look for related lines."
        />
      }
    >
      {items => (
        <PanelList
          sections={groupByContext(titleMatches, items, todayMs)}
          getKey={row => ('segmentId' in row ? row.segmentId : row.contextId)}
          renderRow={renderRow}
          onRefresh={matches.refetch}
          onEndReached={matches.loadMore}
          isLoadingMore={matches.isLoadingMore}
        />
      )}
    </QueryView>
  );
}

function groupByContext(
  titleMatches: TitleMatch[],
  matches: SearchMatch[],
  todayMs: number
): Section[] {
  const sections: Section[] =
    titleMatches.length > 0 ? [{ key: 'titles', title: 'Conversations', data: titleMatches }] : [];
  for (const match of matches) {
    if (sections.at(-1)?.key !== match.contextId) {
      const title = `${match.contextTitle} · ${formatDay(match.contextStartedAt, todayMs)}`;
      sections.push({ key: match.contextId, title, data: [] });
    }
    sections.at(-1)?.data.push(match);
  }
  return sections;
}
