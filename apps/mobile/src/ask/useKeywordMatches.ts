import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import type { SearchMatch, TitleMatch } from '../api/api.generated';
import { usePagedList, type PagedList } from '../api/paging';
import { useSearchSegmentPagesInfiniteQuery } from './askApi';
import type { AskTarget } from './askTarget';

const DEBOUNCE_MS = 180;
const QUESTION_PATTERN = /^(?:wh(?:at|en|ere|ich|o|y)|how|summari[sz]e)\b|\?$/i;
/** Prefixes of question words, whose matches would appear briefly while a question is typed. */
const QUESTION_PREFIX_PATTERN = /^(?:[a-z]|ho|wh(?:a|er?|ic?)?)$/i;

export interface KeywordMatches extends PagedList<SearchMatch> {
  titleMatches: TitleMatch[];
}

/** Searches for the text being typed. Returns null for an empty text and for a question. */
export function useKeywordMatches(
  { workspaceId, scope, scopeId }: AskTarget,
  draft: string
): KeywordMatches | null {
  const text = draft.trim();
  const keywords = QUESTION_PATTERN.test(text) || QUESTION_PREFIX_PATTERN.test(text) ? '' : text;
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(keywords), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [keywords]);

  const isActive = keywords !== '' && query !== '';
  const scopeFilter = scope === 'space' ? { spaceId: scopeId } : { contextId: scopeId };
  const search = useSearchSegmentPagesInfiniteQuery(
    isActive ? { workspaceId, query, ...scopeFilter } : skipToken
  );
  // `data` keeps the previous keystroke's matches in view while the next ones load.
  const shownData = search.isFetching ? search.data : search.currentData;
  const list = usePagedList({ ...search, currentData: shownData });

  return isActive ? { ...list, titleMatches: shownData?.pages[0]?.titleMatches ?? [] } : null;
}
