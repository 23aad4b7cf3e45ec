import { SECTION_CUES } from '../cues/section-cues.js';
import { TYPE_CUES } from '../cues/type-cues.js';
import { getTense, getWordPairs } from '../models/form-features.js';
import { addFeatureGroup, createFeatures, type Features } from '../models/linear-model.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { findPhrases, hasPhrase, type PhraseSet } from '../text/phrases.js';
import { countActiveSpeakers, measureSpeakerShares } from '../text/statistics.js';
import { getContentLemmas, joinTokens, type Token } from '../text/tokens.js';

const WINDOW_SENTENCE_COUNT = 40;
const MAX_SPEAKER_COUNT = 4;
const MONOLOGUE_SHARE = 0.8;
const TYPICAL_WINDOW_TOKEN_COUNT = 250;
const STYLE_FEATURE_SCALE = 6;
const WORD_FEATURE_NORM = 3;

const { achievement, need, objection, praise, completion } = SECTION_CUES;
const CUE_CLASSES = Object.entries({
  ...TYPE_CUES,
  achievement,
  need,
  objection,
  praise,
  completion,
});

/** How each side talks: a candidate says "I" in the past tense, and a customer says "we". */
const STYLE_TESTS: Record<string, (sentence: Sentence) => boolean> = {
  question: ({ isQuestion }) => isQuestion,
  firstPerson: sentence => isStatementWith(sentence, SECTION_CUES.firstPerson),
  firstPersonPlural: sentence => isStatementWith(sentence, SECTION_CUES.firstPersonPlural),
  secondPerson: sentence => isStatementWith(sentence, SECTION_CUES.secondPerson),
  number: ({ tokens }) => tokens.some(({ tag }) => tag === 'NUM'),
  pastTense: ({ tokens }) => getTense(tokens) === 'past',
};

/** Cuts the conversation into one or more equally long windows and returns their features. */
export function describeWindows({ sentences, mainQuestioner }: Conversation): Features[] {
  const shares = [...measureSpeakerShares(sentences).values()];
  const speakerCount = countActiveSpeakers(sentences);
  const windowCount = Math.max(1, Math.round(sentences.length / WINDOW_SENTENCE_COUNT));
  const windowSize = sentences.length / windowCount;
  return Array.from({ length: windowCount }, (_value, index) => {
    const window = sentences.slice(
      Math.round(index * windowSize),
      Math.round((index + 1) * windowSize)
    );
    const tokens = window.flatMap(sentence => sentence.tokens);
    const features = createFeatures([
      `speakerCount:${Math.min(speakerCount, MAX_SPEAKER_COUNT)}`,
      `isMonologue:${shares.some(share => share > MONOLOGUE_SHARE)}`,
    ]);
    addCueCounts(features, tokens);
    addStyleRates(
      features,
      'host',
      window.filter(({ speaker }) => speaker === mainQuestioner)
    );
    addStyleRates(
      features,
      'guest',
      window.filter(({ speaker }) => speaker !== mainQuestioner)
    );
    addFeatureGroup(features, 'word', [...getContentLemmas(tokens)], WORD_FEATURE_NORM);
    addFeatureGroup(
      features,
      'pair',
      window.flatMap(sentence => getWordPairs(sentence.tokens)),
      WORD_FEATURE_NORM
    );
    return features;
  });
}

function addCueCounts(features: Features, tokens: Token[]): void {
  // One cue is stronger evidence in a 15-second recording than in a full window.
  const brevityFactor = Math.min(2, Math.sqrt(TYPICAL_WINDOW_TOKEN_COUNT / tokens.length));
  for (const [name, phrases] of CUE_CLASSES) {
    const matches = findPhrases(tokens, phrases).map(({ start, end }) =>
      joinTokens(tokens.slice(start, end)).toLowerCase()
    );
    const distinctCount = new Set(matches).size;
    const evidence = distinctCount + Math.min(2, (matches.length - distinctCount) / 2);
    features.set(`cue:${name}`, Math.log1p(evidence * brevityFactor));
  }
}

function addStyleRates(features: Features, role: string, sentences: Sentence[]): void {
  for (const [name, hasStyle] of Object.entries(STYLE_TESTS)) {
    const smoothedRate = sentences.filter(hasStyle).length / (sentences.length + 2);
    features.set(`${role}:${name}`, STYLE_FEATURE_SCALE * smoothedRate);
  }
}

function isStatementWith({ isQuestion, tokens }: Sentence, phrases: PhraseSet): boolean {
  return !isQuestion && hasPhrase(tokens, phrases);
}
