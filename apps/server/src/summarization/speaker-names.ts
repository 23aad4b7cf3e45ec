import { sumValues } from '../transcription/sequences.js';
import { TRAINED_MODELS } from './models/trained-models.js';
import { findNameEvidence, type NameEvidence } from './names/name-evidence.js';
import { keepNamePassages } from './names/name-passages.js';
import type { TranscriptSegment } from './summarization.types.js';
import { parseConversation } from './text/conversation.js';
import { normalizeWords } from './text/whole-words.js';

/** A name needs this many times the evidence of all competing readings together. */
const MIN_EVIDENCE_RATIO = 2;

/**
 * Maps `speaker` values to names where the conversation gives unambiguous evidence. A spoken name that
 * matches exactly one of `knownNames`, by first or full name, is returned as that entry.
 */
export function inferSpeakerNames(
  segments: TranscriptSegment[],
  knownNames: string[]
): Map<string, string> {
  const knownFirstNames = new Set(knownNames.map(getFirstName));
  const conversation = parseConversation(
    keepNamePassages(segments, knownFirstNames),
    TRAINED_MODELS.sentenceBoundary
  );
  const claims = mergeEvidence(findNameEvidence(conversation, knownFirstNames));
  const nameBySpeaker = new Map<string, string>();
  for (const claim of claims) {
    const conflictingClaims = claims.filter(
      other =>
        other !== claim &&
        (other.speaker === claim.speaker || getFirstName(other.name) === getFirstName(claim.name))
    );
    const isUnambiguous =
      claim.weight >= MIN_EVIDENCE_RATIO * sumValues(conflictingClaims.map(({ weight }) => weight));
    const name = isUnambiguous ? resolveKnownName(claim.name, knownNames) : null;
    if (name !== null) nameBySpeaker.set(claim.speaker, name);
  }
  return nameBySpeaker;
}

/** Sums the evidence per speaker and first name, keeping the longest spoken form of the name. */
function mergeEvidence(evidence: NameEvidence[]): NameEvidence[] {
  const claimByKey = new Map<string, NameEvidence>();
  for (const { speaker, name, weight } of evidence) {
    const key = `${getFirstName(name)} ${speaker}`;
    const claim = claimByKey.get(key) ?? { speaker, name, weight: 0 };
    claimByKey.set(key, {
      speaker,
      name: name.length > claim.name.length ? name : claim.name,
      weight: claim.weight + weight,
    });
  }
  return [...claimByKey.values()].filter(({ weight }) => weight > 0);
}

/** Returns null when the spoken name is ambiguous and would be mistaken for one known name. */
function resolveKnownName(spokenName: string, knownNames: string[]): string | null {
  const spokenWords = normalizeWords(spokenName);
  const matches = knownNames.filter(name =>
    [normalizeWords(name), getFirstName(name)].includes(spokenWords)
  );
  if (matches.length <= 1) return matches[0] ?? spokenName;
  return matches.some(name => normalizeWords(name) === spokenWords) ? null : spokenName;
}

function getFirstName(name: string): string {
  return normalizeWords(name.trim().split(/\s+/)[0] ?? '');
}
