import { SECTION_CUES } from '../cues/section-cues.js';
import { TYPE_CUES } from '../cues/type-cues.js';
import {
  addFeatureGroup,
  createFeatures,
  getBucket,
  type Features,
} from '../models/linear-model.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { findPhrases } from '../text/phrases.js';
import { measureSpeakerShares } from '../text/statistics.js';
import { getContentLemmas, joinTokens } from '../text/tokens.js';

const WINDOW_SENTENCE_COUNT = 50;
const MIN_SPEAKER_SHARE = 0.03;

const { achievement, need, objection, praise, completion } = SECTION_CUES;
const CUE_CLASSES = Object.entries({
  ...TYPE_CUES,
  achievement,
  need,
  objection,
  praise,
  completion,
});
const PRONOUN_CLASSES = ['firstPerson', 'firstPersonPlural', 'secondPerson'] as const;

/** Returns the features of each of at least one equally long windows of the conversation. */
export function describeWindows({ sentences }: Conversation): Features[] {
  const shares = [...measureSpeakerShares(sentences).values()];
  const speakerCount = shares.filter(share => share >= MIN_SPEAKER_SHARE).length;
  const structure = [
    `speakerCount:${getBucket(speakerCount, [2, 3, 4])}`,
    `isMonologue:${shares.some(share => share > 0.8)}`,
  ];
  const windowCount = Math.max(1, Math.round(sentences.length / WINDOW_SENTENCE_COUNT));
  const windowSize = sentences.length / windowCount;
  return Array.from({ length: windowCount }, (_value, index) => {
    const [start, end] = [index, index + 1].map(bound => Math.round(bound * windowSize));
    return describeWindow(sentences.slice(start, end), structure);
  });
}

function describeWindow(sentences: Sentence[], structure: string[]): Features {
  const tokens = sentences.flatMap(sentence => sentence.tokens);
  const features = createFeatures(structure);
  // One cue is stronger evidence in a 15-second recording than in a full window.
  const brevityFactor = Math.min(2, Math.sqrt(250 / Math.max(1, tokens.length)));
  for (const [name, phrases] of CUE_CLASSES) {
    const matches = findPhrases(tokens, phrases).map(({ start, end }) =>
      joinTokens(tokens.slice(start, end)).toLowerCase()
    );
    const distinctCount = new Set(matches).size;
    const evidence = distinctCount + Math.min(2, (matches.length - distinctCount) / 2);
    features.set(`cue:${name}`, Math.log1p(evidence * brevityFactor));
  }
  for (const name of PRONOUN_CLASSES) {
    const count = findPhrases(tokens, SECTION_CUES[name]).length;
    features.set(`rate:${name}`, (20 * count) / (tokens.length + 20));
  }
  const questionCount = sentences.filter(sentence => sentence.isQuestion).length;
  features.set('rate:question', (4 * questionCount) / (sentences.length + 2));
  addFeatureGroup(
    features,
    [...getContentLemmas(tokens)].map(lemma => `word:${lemma}`),
    2
  );
  return features;
}
