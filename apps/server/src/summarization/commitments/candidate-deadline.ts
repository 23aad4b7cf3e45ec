import { FAREWELL_WORDS } from '../cues/discourse-cues.js';
import { getFollowing, type Conversation, type Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase } from '../text/phrases.js';
import { getContentLemmas, type Token } from '../text/tokens.js';
import type { ActionMention } from './action-mentions.js';
import { getDeadlineTokens } from './deadlines.js';

/** A date in a short follow-up ("Make that Monday") overrides the one in the action itself. */
export function findCandidateDeadline(
  conversation: Conversation,
  { sentence, action, cue }: ActionMention,
  acceptance: Sentence | null
): Token[] {
  const following = getFollowing(conversation, acceptance ?? sentence, 2);
  const newSubjectIndex = following.findIndex(({ tokens }) => !isOnlyAboutTime(tokens));
  const parties = [sentence.speaker, acceptance?.speaker];
  const followUps = newSubjectIndex === -1 ? following : following.slice(0, newSubjectIndex);
  const trailingTokens = sentence.tokens.slice(cue.end + action.length);
  const leadingTokens = sentence.tokens.slice(0, cue.start);
  const scopes = [
    ...followUps
      .filter(({ isQuestion, speaker }) => !isQuestion && parties.includes(speaker))
      .map(({ tokens }) => tokens)
      .reverse(),
    acceptance?.tokens ?? [],
    action,
    ...[trailingTokens, leadingTokens].filter(isOnlyAboutTime),
  ];
  return scopes.map(getDeadlineTokens).find(deadline => deadline.length > 0) ?? [];
}

function isOnlyAboutTime(tokens: Token[]): boolean {
  const deadline = getDeadlineTokens(tokens);
  const otherTokens = tokens.filter(token => !deadline.includes(token));
  const isNegated = otherTokens.some(({ word }) => word === 'not');
  return (
    !isNegated &&
    !hasPhrase(otherTokens, FAREWELL_WORDS) &&
    findNounPhrases(otherTokens).length === 0 &&
    getContentLemmas(otherTokens).size <= 1
  );
}
