import { DELIVERABLES, HANDOVER_VERBS, PRO_VERBS, TASK_VERBS } from '../cues/commitment-cues.js';
import { DEADLINE_PREPOSITIONS } from '../cues/date-cues.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import {
  addFeatureGroup,
  createFeatures,
  describeMagnitude,
  type Features,
} from '../models/linear-model.js';
import { addWordFeatures } from '../models/form-features.js';
import { addNearbyWordFeatures } from '../models/sentence-features.js';
import type { Conversation } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { opensClause } from './clause-forms.js';
import { isRequest, type CommitmentCandidate } from './commitment-candidates.js';

export function describeCommitment(
  conversation: Conversation,
  candidate: CommitmentCandidate
): Features {
  const { mentions, owner, acceptance, deadline } = candidate;
  const [{ sentence, cue, action }] = mentions;
  const { tokens } = sentence;
  const cueWords = tokens.slice(cue.start, cue.end).map(({ word }) => word);
  const hasDeadline = deadline.length > 0;
  const hasTaskVerb = mentions.some(mention => startsWithPhrase(mention.action, TASK_VERBS));
  const hasHandoverVerb = mentions.some(mention =>
    startsWithPhrase(mention.action, HANDOVER_VERBS)
  );
  const flags = {
    hasDeadline,
    hasTaskVerb,
    hasExplicitDeadline: hasPhrase(deadline, DEADLINE_PREPOSITIONS),
    hasProVerb: startsWithPhrase(action, PRO_VERBS),
    hasDeliverable: hasPhrase(action, DELIVERABLES),
    hasObject: findNounPhrases(action).length > 0,
    hasRecipient: action.some(
      ({ word, tag }) => word === 'you' || word === 'me' || tag === 'PROPN'
    ),
    isQuestion: sentence.isQuestion && !isRequest(mentions[0]),
    isAccepted: acceptance !== null,
    isRestated: mentions.length > 1,
    isUnowned: owner === null && cue.frame !== 'assignment',
    hasHandoverVerb,
    isDailyPlan: !hasHandoverVerb && hasPhrase(tokens.slice(0, cue.start), SECTION_CUES.present),
    isEmbedded: !opensClause(tokens, cue.start),
  };
  const activeFlags = Object.entries(flags).flatMap(([name, isSet]) => (isSet ? [name] : []));
  const features = createFeatures([
    ...activeFlags,
    ...mentions.map(mention => `frame:${mention.cue.frame}`),
    `cue:${cueWords.join(' ')}`,
    `verb:${action[0]?.word ?? ''}`,
    ...describeMagnitude('conversationLength', conversation.sentences.length, [100]),
    ...describeMagnitude('actionLength', action.length, [2, 3, 12]),
    ...describeMagnitude(
      'position',
      sentence.index / conversation.sentences.length,
      [0.1, 0.5, 0.85]
    ),
  ]);
  addFeatureGroup(features, cue.frame, activeFlags, 1);
  addFeatureGroup(
    features,
    'reply',
    acceptance?.tokens.slice(0, 3).map(({ word }) => word) ?? [],
    1
  );
  addNearbyWordFeatures(features, conversation, sentence);
  addWordFeatures(features, tokens);
  return features;
}
