import { DELIVERABLES, PRO_VERBS, TASK_VERBS } from '../cues/commitment-cues.js';
import { DEADLINE_PREPOSITIONS } from '../cues/date-cues.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import {
  addFeatureGroup,
  createFeatures,
  getBucket,
  type Features,
} from '../models/linear-model.js';
import { addWordFeatures } from '../models/sentence-features.js';
import { getFollowing, getPreceding, type Conversation } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, startsWithPhrase } from '../text/phrases.js';
import { isRequest, type CommitmentCandidate } from './commitment-candidates.js';

export function describeCommitment(
  conversation: Conversation,
  candidate: CommitmentCandidate
): Features {
  const { mentions, owner, acceptance, deadline } = candidate;
  const [{ sentence, frame, cue, action }] = mentions;
  const { tokens } = sentence;
  const cueWords = tokens.slice(cue.start, cue.end).map(({ word }) => word);
  const hasDeadline = deadline.length > 0;
  const hasTaskVerb = mentions.some(mention => startsWithPhrase(mention.action, TASK_VERBS));
  const preceding = getPreceding(conversation, sentence, 3);
  const following = getFollowing(conversation, sentence, 3);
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
    isUnowned: owner === null,
    isDailyPlan: hasPhrase(tokens.slice(0, cue.start), SECTION_CUES.present),
    isEmbedded:
      cue.start > 0 &&
      tokens[cue.start - 1]?.punctuation === '' &&
      tokens[cue.start - 1]?.tag !== 'CCONJ',
  };
  const activeFlags = Object.entries(flags).flatMap(([name, isSet]) => (isSet ? [name] : []));
  const features = createFeatures([
    ...activeFlags,
    ...mentions.map(mention => `frame:${mention.frame}`),
    `cue:${cueWords.join(' ')}`,
    `verb:${action[0]?.word ?? ''}`,
    `actionLength:${getBucket(action.length, [2, 3, 12])}`,
    `position:${getBucket(sentence.index / conversation.sentences.length, [0.1, 0.5, 0.85])}`,
  ]);
  addFeatureGroup(
    features,
    activeFlags.map(name => `${frame}:${name}`),
    1
  );
  addFeatureGroup(
    features,
    acceptance?.tokens.slice(0, 3).map(({ word }) => `reply:${word}`) ?? [],
    1
  );
  const nearbyTokens = [...preceding, ...following].flatMap(neighbour => neighbour.tokens);
  addFeatureGroup(
    features,
    nearbyTokens.map(({ lemma }) => `nearby:${lemma}`),
    1.5
  );
  addWordFeatures(features, tokens);
  return features;
}
