import {
  getFollowing,
  getPreceding,
  type Conversation,
  type Sentence,
} from '../text/conversation.js';
import { findMostFrequent, measureSpeakerShares } from '../text/statistics.js';
import { DECISION_CUE_CLASSES, findCueClasses, type CueClass } from './cue-classes.js';
import { addWordFeatures, describeForm, getTense } from './form-features.js';
import {
  addFeatureGroup,
  createFeatures,
  describeMagnitude,
  type Features,
} from './linear-model.js';
import { describeTopicality } from './topic-features.js';

/** A sentence with the features that the decision and section models share. */
export interface DescribedSentence {
  sentence: Sentence;
  features: Features;
}

const MIN_TOKEN_COUNT = 3;
const EDGE_SENTENCE_COUNT = 20;

/** Describes each sentence that is long enough to be a point or a decision. */
export function describeSentences(conversation: Conversation): DescribedSentence[] {
  const { sentences, mainQuestioner } = conversation;
  const cueClasses = sentences.map(({ tokens }) => findCueClasses(tokens));
  const topicality = describeTopicality(sentences);
  const shareBySpeaker = measureSpeakerShares(sentences);
  const statements = sentences.filter(({ tokens }) => tokens.length >= MIN_TOKEN_COUNT);
  const edges = [
    ...statements.slice(0, EDGE_SENTENCE_COUNT),
    ...statements.slice(-EDGE_SENTENCE_COUNT),
  ];
  const chair = findMostFrequent(edges.map(({ speaker }) => speaker));

  return statements.map(sentence => {
    const { speaker, index } = sentence;
    const features = createFeatures([
      ...describeForm(sentence),
      ...(topicality[index] ?? []),
      ...describeMagnitude(
        'position',
        index / sentences.length,
        [0.05, 0.12, 0.3, 0.5, 0.7, 0.85, 0.95]
      ),
      ...describeMagnitude('conversationLength', sentences.length, [12, 100, 300, 600, 900]),
      ...describeMagnitude('speakerShare', shareBySpeaker.get(speaker) ?? 0, [0.2, 0.35, 0.5, 0.8]),
      `isMainQuestioner:${speaker === mainQuestioner}`,
      `isChair:${speaker === chair}`,
    ]);
    addWordFeatures(features, sentence.tokens);
    addCueFeatures(features, conversation, sentence, cueClasses);
    addDialogueFeatures(features, conversation, sentence);
    return { sentence, features };
  });
}

/** Adds the lemmas of the three sentences on each side of `sentence`. */
export function addNearbyWordFeatures(
  features: Features,
  conversation: Conversation,
  sentence: Sentence
): void {
  const neighbours = [
    ...getPreceding(conversation, sentence, 3),
    ...getFollowing(conversation, sentence, 3),
  ];
  const lemmas: string[] = [];
  for (const { tokens } of neighbours) lemmas.push(...tokens.map(({ lemma }) => lemma));
  addFeatureGroup(features, 'nearby', lemmas, 1.5);
}

function addCueFeatures(
  features: Features,
  conversation: Conversation,
  sentence: Sentence,
  cueClasses: CueClass[][]
): void {
  const { index, speaker, tokens } = sentence;
  const ownClasses = cueClasses[index] ?? [];
  const decisionClasses = ownClasses.filter(cueClass => DECISION_CUE_CLASSES.includes(cueClass));
  const isAgreedTo = cueClasses
    .slice(index + 1, index + 3)
    .some(classes => classes.includes('agreement') || classes.includes('settlement'));
  const timeFrame = [sentence, ...getPreceding(conversation, sentence, 4)]
    .flatMap(other => (other.speaker === speaker ? (cueClasses[other.index] ?? []) : []))
    .find(cueClass => cueClass === 'past' || cueClass === 'present');
  for (const cueClass of ownClasses) features.set(`cue:${cueClass}`, 1);
  features.set(`isAgreedTo:${isAgreedTo}`, 1);
  features.set(`decisionCues:${decisionClasses.join()}:${isAgreedTo}`, 1);
  features.set(`timeFrame:${timeFrame ?? 'none'}:${getTense(tokens)}`, 1);
  addFeatureGroup(features, 'previous', cueClasses[index - 1] ?? [], 0.8);
  addFeatureGroup(features, 'next', cueClasses[index + 1] ?? [], 0.8);
}

function addDialogueFeatures(
  features: Features,
  conversation: Conversation,
  sentence: Sentence
): void {
  const { index, speaker } = sentence;
  const preceding = getPreceding(conversation, sentence, 4);
  const following = getFollowing(conversation, sentence, 2);
  const question = preceding.find(other => other.isQuestion && other.speaker !== speaker);
  const reply = following.find(other => other.speaker !== speaker);
  features.set(`questionDistance:${question ? index - question.index : 'none'}`, 1);
  features.set(`turn:${preceding[0]?.speaker === speaker}:${following[0]?.speaker === speaker}`, 1);
  addFeatureGroup(features, 'asked', question?.tokens.map(({ lemma }) => lemma) ?? [], 0.8);
  addFeatureGroup(features, 'reply', reply?.tokens.slice(0, 3).map(({ word }) => word) ?? [], 0.8);
  addNearbyWordFeatures(features, conversation, sentence);
}
