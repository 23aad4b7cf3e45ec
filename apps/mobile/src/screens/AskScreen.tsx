import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AnswerSkeleton } from '../ask/components/AnswerSkeleton';
import { MAX_QUESTION_LENGTH } from '../ask/components/AskComposer';
import { AskHistory } from '../ask/components/AskHistory';
import { AskIntro } from '../ask/components/AskIntro';
import { ScopePicker } from '../ask/components/ScopePicker';
import { SearchResults } from '../ask/components/SearchResults';
import { useAskSession } from '../ask/useAskSession';
import { useKeywordMatches } from '../ask/useKeywordMatches';
import { useCurrentWorkspace } from '../auth/signedInScope';
import { Composer, createThemedStyles, QueryView, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';

export function AskScreen({ navigation, route }: RootScreenProps<'Ask'>): ReactElement {
  const styles = useStyles();
  const { scope = 'all', scopeId, question: routeQuestion } = route.params ?? {};
  const target = { workspaceId: useCurrentWorkspace().id, scope, scopeId };
  const [draft, setDraft] = useState('');
  const [shouldAutoFocus] = useState(routeQuestion === undefined);
  const session = useAskSession(target);
  const matches = useKeywordMatches(target, draft);
  const { history, pending, askQuestion } = session;

  const askRouteQuestion = useEffectEvent((question: string) => {
    Keyboard.dismiss();
    navigation.setParams({ question: undefined });
    askQuestion(question);
  });

  useEffect(() => {
    if (routeQuestion) askRouteQuestion(routeQuestion);
  }, [routeQuestion]);

  function sendDraft(question: string): void {
    Keyboard.dismiss();
    setDraft('');
    askQuestion(question);
  }

  function askWorkspace(question: string): void {
    navigation.setParams({ scope: 'all', scopeId: undefined, question });
  }

  return (
    <Screen>
      <StackHeader
        title="Ask"
        hasDivider
        trailing={<ScopePicker target={target} onChange={params => navigation.setParams(params)} />}
      />
      <View style={styles.body}>
        {/* The history stays mounted under the matches, which keeps its scroll position. */}
        <View aria-hidden={matches !== null} style={styles.body}>
          <QueryView
            query={history}
            skeleton={<AnswerSkeleton hasGutter />}
            isEmpty={turns => turns.length === 0 && pending === null}
            emptyState={<AskIntro target={target} onAsk={sendDraft} />}
          >
            {turns => (
              <AskHistory
                key={scopeId}
                turns={turns}
                target={target}
                session={session}
                onWidenScope={askWorkspace}
              />
            )}
          </QueryView>
        </View>
        {matches && (
          <View style={[StyleSheet.absoluteFill, styles.matches]}>
            <SearchResults matches={matches} />
          </View>
        )}
      </View>
      <Composer
        autoFocus={shouldAutoFocus}
        placeholder={session.answeredTurnId ? 'Ask a follow-up' : 'Ask or search'}
        maxLength={MAX_QUESTION_LENGTH}
        value={draft}
        onChangeText={setDraft}
        isSending={pending !== null && pending.error === undefined}
        onSend={sendDraft}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  matches: { backgroundColor: colors.background },
}));
