import { listStems } from '../../retrieval/text/stems.js';
import { measureRelatedness } from '../../retrieval/text/word-relatedness.js';
import type { Query } from '../questions/query.types.js';
import { matchesIntent, SPOKEN_CUES } from '../selection/intents.js';
import { isLongExcerpt, type MatchedExcerpt } from '../selection/term-matching.js';
import type { RankingFeatures } from './linear-models.js';
import { measureMatchFeatures } from './match-features.js';
import type { Candidate } from './ranking.types.js';
import { endsWithQuestion } from './replies.js';
import { measureValueFeatures } from './value-features.js';

const AGENDA_SEGMENT_COUNT = 30;
const TYPICAL_TEXT_LENGTH = 50;
const PROBLEM_STEMS = listStems('problem worry fail wrong complain bad mistake weak dislike');
const FUTURE_TENSE = /['’]ll\b|\b(?:will|gonna|going to|tomorrow|let me)\b/i;

export function measureFeatures(candidate: Candidate, query: Query): RankingFeatures {
  const { match, segment } = candidate;
  const { id, index, text, speakerId } = segment;
  const points = match.excerpt.points.filter(point => point.sourceSegmentId === id);
  const isCommitment = points.some(point => point.kind === 'commitment');
  const isProblem = points.some(point =>
    (['blockers', 'concerns', 'feedback'] as const).some(intent => matchesIntent(point, intent))
  );
  return {
    ...measureMatchFeatures(candidate),
    ...measureValueFeatures(candidate, query),
    hasIntentCue: Number(SPOKEN_CUES[query.intent]?.test(text) ?? false),
    isPoint: Number(points.length > 0),
    isDecision: Number(points.some(point => point.kind === 'decision')),
    isUnrequestedCommitment: Number(isCommitment && !asksForCommitment(query)),
    problemMatch: isProblem ? measureProblemRelatedness(query) : 0,
    isRequestedFuture: Number(query.isAboutFuture && FUTURE_TENSE.test(text)),
    isBySubject: Number(match.subjectSpeakerIds.includes(speakerId)),
    isByNamedSpeaker: Number(listMentionedSpeakerIds(match, query).includes(speakerId)),
    isQuestion: Number(endsWithQuestion(text)),
    logLength: Math.log((text.length + 1) / TYPICAL_TEXT_LENGTH),
    // A conversation opens by naming its topics without discussing them.
    openingProximity: Math.exp(-index / (isLongExcerpt(match) ? AGENDA_SEGMENT_COUNT : 1)),
  };
}

/** In "What did I say?", "I" identifies the speaker as a name would. */
function listMentionedSpeakerIds(match: MatchedExcerpt, { isOpenEnded }: Query): string[] {
  const { subjectSpeakerIds, namedSpeakerIds } = match;
  return isOpenEnded && subjectSpeakerIds.length === 1 ? subjectSpeakerIds : namedSpeakerIds;
}

function asksForCommitment({ answerType, intent }: Query): boolean {
  return answerType === 'date' || answerType === 'person' || intent === 'commitments';
}

function measureProblemRelatedness({ terms }: Query): number {
  return Math.max(0, ...terms.map(term => measureRelatedness(term.stem, PROBLEM_STEMS)));
}
