import { CUES_BY_FRAME, HEDGES, RETRACTIONS } from '../cues/commitment-cues.js';
import * as decisionCues from '../cues/decision-cues.js';
import { NEGATIONS } from '../cues/grammar-cues.js';
import { SECTION_CUES } from '../cues/section-cues.js';
import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase } from '../text/phrases.js';
import {
  countOccurrences,
  findMainQuestioner,
  measureSpeakerShares,
  sum,
} from '../text/statistics.js';
import { getContentLemmas, isVerb, type Token } from '../text/tokens.js';
import { removeOpeners } from '../wording/clean-speech.js';
import { addFeatureGroup, createFeatures, getBucket, type Features } from './linear-model.js';

/** A sentence with the features that the decision and section models share. */
export interface DescribedSentence {
  sentence: Sentence;
  features: Features;
}

const MIN_TOKEN_COUNT = 3;

const CUE_CLASSES = Object.entries({
  ...SECTION_CUES,
  pledge: CUES_BY_FRAME.pledge,
  request: CUES_BY_FRAME.request,
  hedge: HEDGES,
  retraction: RETRACTIONS,
  negation: NEGATIONS,
  decisionLead: decisionCues.DECISION_LEADS,
  proposalLead: decisionCues.PROPOSAL_LEADS,
  statementLead: decisionCues.STATEMENT_LEADS,
  settlement: decisionCues.SETTLEMENTS,
  choice: decisionCues.CHOICES,
  agreement: decisionCues.AGREEMENTS,
});

/** Describes each sentence that is long enough to be a point or a decision. */
export function describeSentences(conversation: Conversation): DescribedSentence[] {
  const { sentences } = conversation;
  const cueNames = sentences.map(({ tokens }) =>
    CUE_CLASSES.filter(([, phrases]) => hasPhrase(tokens, phrases)).map(([name]) => name)
  );
  const getCues = (prefix: string, sentence: Sentence | undefined): string[] =>
    (cueNames[sentence?.index ?? -1] ?? []).map(name => `${prefix}:${name}`);
  const lemmaCounts = countOccurrences(
    sentences.flatMap(({ tokens }) => [...getContentLemmas(tokens)])
  );
  const shareBySpeaker = measureSpeakerShares(sentences);
  const mainQuestioner = findMainQuestioner(sentences);

  return sentences
    .filter(({ tokens }) => tokens.length >= MIN_TOKEN_COUNT)
    .map(sentence => {
      const { tokens, speaker, index } = sentence;
      const preceding = getPreceding(conversation, sentence, 4);
      const following = getFollowing(conversation, sentence, 2);
      const question = preceding.find(other => other.isQuestion && other.speaker !== speaker);
      const reply = following.find(other => other.speaker !== speaker);
      const timeFrame = [sentence, ...preceding]
        .filter(other => other.speaker === speaker)
        .flatMap(other => getCues('frame', other))
        .find(cue => cue === 'frame:past' || cue === 'frame:present');
      const features = createFeatures([
        ...describeForm(sentence),
        ...getCues('cue', sentence),
        `${timeFrame ?? 'frame:none'}:${getTense(tokens)}`,
        `position:${Math.floor((8 * index) / sentences.length)}`,
        `conversationLength:${getBucket(sentences.length, [12, 100, 300])}`,
        `speakerShare:${getBucket(shareBySpeaker.get(speaker) ?? 0, [0.2, 0.35, 0.5, 0.8])}`,
        `isMainQuestioner:${speaker === mainQuestioner}`,
        `questionDistance:${question ? index - question.index : 'none'}`,
        `turn:${preceding[0]?.speaker === speaker}:${following[0]?.speaker === speaker}`,
        `isAgreedTo:${getCues('reply', reply).includes('reply:agreement')}`,
      ]);
      features.set('centrality', measureCentrality(tokens, lemmaCounts, sentences.length));
      addWordFeatures(features, tokens);
      addFeatureGroup(features, getCues('previous', preceding[0]), 0.8);
      addFeatureGroup(features, getCues('next', following[0]), 0.8);
      addFeatureGroup(features, question?.tokens.map(({ lemma }) => `asked:${lemma}`) ?? [], 0.8);
      addFeatureGroup(
        features,
        reply?.tokens.slice(0, 3).map(({ word }) => `reply:${word}`) ?? [],
        0.8
      );
      return { sentence, features };
    });
}

export function addWordFeatures(features: Features, tokens: Token[]): void {
  const bigrams = tokens.map(({ word }, index) => `pair:${tokens[index - 1]?.word ?? '|'} ${word}`);
  addFeatureGroup(
    features,
    tokens.map(({ lemma }) => `word:${lemma}`),
    1.5
  );
  addFeatureGroup(features, bigrams, 1.2);
}

function describeForm({ tokens, isQuestion }: Sentence): string[] {
  const statement = removeOpeners(tokens);
  const [first] = statement;
  const describeCount = (name: string, count: number, bounds: number[]): string[] =>
    bounds.filter(bound => count >= bound).map(bound => `${name}>=${bound}`);
  return [
    `isQuestion:${isQuestion}`,
    `tense:${getTense(statement)}`,
    `opening:${first?.isStopWord ? first.word : (first?.tag ?? 'none')}`,
    ...describeCount('tokens', statement.length, [4, 7, 11, 16, 24]),
    ...describeCount('content', getContentLemmas(statement).size, [1, 2, 3, 5, 8]),
    ...describeCount('nounPhrases', findNounPhrases(statement).length, [1, 2, 3]),
    ...describeCount('numbers', statement.filter(({ tag }) => tag === 'NUM').length, [1, 2]),
  ];
}

function getTense(tokens: Token[]): 'none' | 'past' | 'progressive' | 'future' | 'present' {
  const [verb, nextVerb] = tokens.filter(isVerb);
  if (!verb) return 'none';
  if (verb.word === 'will') return 'future';
  if ([verb, nextVerb].some(token => token?.word.endsWith('ing'))) return 'progressive';
  const isPresent = verb.word === verb.lemma || /^(am|are|(?!was).*s)$/.test(verb.word);
  return isPresent ? 'present' : 'past';
}

/** Higher for sentences whose content words recur across the conversation. */
function measureCentrality(
  tokens: Token[],
  lemmaCounts: Map<string, number>,
  sentenceCount: number
): number {
  const logCounts = findNounPhrases(tokens).map(({ head }) =>
    Math.log(lemmaCounts.get(head.lemma) ?? 1)
  );
  return Math.min(2, sum(logCounts) / Math.log(sentenceCount + 1));
}
