import type { ReactElement } from 'react';

import { useListAskSuggestionsQuery, type AskScope } from '../../api/api.generated';
import { useRecentContexts } from '../../contexts/list/useRecentContexts';
import { EmptyState } from '../../design';
import { CaptureButton } from '../../home/CaptureButton';
import type { AskTarget } from '../askTarget';
import { SuggestionList } from './SuggestionList';

const TITLES: Record<AskScope, string> = {
  all: 'Ask what was said',
  space: 'Ask this Space',
  context: 'Ask this conversation',
};

interface AskIntroProps {
  target: AskTarget;
  onAsk: (question: string) => void;
}

export function AskIntro({ target, onAsk }: AskIntroProps): ReactElement {
  const { currentData } = useListAskSuggestionsQuery(target);
  const isWorkspaceEmpty = useRecentContexts(target.workspaceId)?.length === 0;

  if (isWorkspaceEmpty) {
    return (
      <EmptyState
        illustration="ask"
        title="Nothing to ask about yet"
        message="Capture a conversation first. Every answer will quote its source."
        action={<CaptureButton />}
      />
    );
  }
  return (
    <EmptyState
      illustration="ask"
      title={TITLES[target.scope]}
      message="Search for a word or ask a question. Every answer quotes its source."
      action={<SuggestionList questions={currentData?.suggestions ?? []} onAsk={onAsk} />}
    />
  );
}
