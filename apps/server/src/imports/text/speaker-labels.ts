import { MAX_DISPLAY_NAME_LENGTH } from '../../auth/auth.schemas.js';
import type { Utterance } from './utterance.js';

/** "Name: text", where the colon is not part of a time or a URL. */
const LABELLED_TEXT = /^(\p{L}[^:：?!]{0,59}?)\s*(?::\s+|:(?=\p{L})|：)(.+)$/u;
const NAME_PARTICLES = new Set([
  'al',
  'bin',
  'da',
  'de',
  'del',
  'den',
  'der',
  'di',
  'dos',
  'du',
  'la',
  'le',
  'van',
  'von',
]);
/** As in "Dana from Acme". */
const NAME_CONNECTIVES = new Set(['and', 'at', 'from', 'of']);
const MAX_NAME_WORD_COUNT = 6;

/** Accepts one word, two lowercase words or a few capitalized ones, ignoring parentheses. */
export function isLikelyName(label: string): boolean {
  if (label.length > MAX_DISPLAY_NAME_LENGTH) {
    return false;
  }
  const words = label
    .replace(/\(.*\)/, '')
    .trim()
    .split(/\s+/);
  const isCapitalized = words.every(
    (word, index) =>
      !/^\p{Ll}+$/u.test(word) ||
      NAME_PARTICLES.has(word) ||
      (NAME_CONNECTIVES.has(word) && index > 0 && index < words.length - 1)
  );
  const maxUncapitalizedCount = label === label.toLowerCase() ? 2 : 1;
  return words.length <= (isCapitalized ? MAX_NAME_WORD_COUNT : maxUncapitalizedCount);
}

export function hasSpeakerLabel(text: string): boolean {
  const label = LABELLED_TEXT.exec(text)?.[1];
  return label !== undefined && isLikelyName(label);
}

/**
 * Moves "Name:" prefixes from the text to `speakerName`. An utterance without a prefix continues
 * the previous speaker's turn.
 */
export function extractSpeakerLabels(utterances: Utterance[]): Utterance[] {
  const matches = utterances.map(utterance => LABELLED_TEXT.exec(utterance.text));
  const firstIndex = matches.findIndex(match => match !== null);
  const labelCount = matches.filter(match => match !== null).length;
  // One colon in the middle of unlabelled text belongs to its sentence.
  if (labelCount === 1 && firstIndex > 1) {
    return utterances;
  }

  const isFullyLabelled = labelCount > 1 && labelCount === utterances.length - firstIndex;
  let speakerName: string | null = null;
  return utterances.map((utterance, index) => {
    const [, label, text] = matches[index] ?? [];
    if (label && text && (isFullyLabelled || isLikelyName(label))) {
      speakerName = label;
      return { ...utterance, speakerName, text };
    }
    return { ...utterance, speakerName };
  });
}
