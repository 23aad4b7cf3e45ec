import { sumValues } from '../../transcription/sequences.js';
import { CONVERSATION_TYPES, PRIVATE_TYPES, type ConversationType } from '../conversation-types.js';
import { TYPE_CUES } from '../cues/type-cues.js';
import { predictProbability, type Features } from '../models/linear-model.js';
import type { SummarizationModels } from '../models/trained-models.js';
import type { Conversation } from '../text/conversation.js';
import { hasPhrase } from '../text/phrases.js';
import { countActiveSpeakers, sortByScore } from '../text/statistics.js';
import { describeWindows } from './window-features.js';

export interface Classification {
  type: ConversationType;
  mayBePrivate: boolean;
}

interface TypeScore {
  type: ConversationType;
  score: number;
}

const MIN_TYPE_PROBABILITY = 0.36;
const PRIVACY_THRESHOLD = 0.25;

const PUBLIC_TYPE_CUES = [
  TYPE_CUES.standupName,
  TYPE_CUES.standupPast,
  TYPE_CUES.standupPresent,
  TYPE_CUES.standupBlocker,
  TYPE_CUES.salesPrice,
  TYPE_CUES.salesProcess,
  TYPE_CUES.salesDiscovery,
  TYPE_CUES.meetingName,
  TYPE_CUES.meetingDebate,
];

/** Averages the classifier over fixed-size windows, so that length does not decide the type. */
export function classifyConversation(
  conversation: Conversation,
  weightsByType: SummarizationModels['conversationType']
): Classification {
  const scores = scoreTypes(describeWindows(conversation), weightsByType);
  const [best] = sortByScore(scores);
  const type = best && best.score >= MIN_TYPE_PROBABILITY ? best.type : 'meeting';
  const privateScores = scores.filter(entry => PRIVATE_TYPES.includes(entry.type));
  const isPublic = sumValues(privateScores.map(({ score }) => score)) <= PRIVACY_THRESHOLD;
  // Structure alone, such as four speakers, does not tell a meeting from a family dinner.
  const hasWorkCue = conversation.sentences.some(({ tokens }) =>
    PUBLIC_TYPE_CUES.some(phrases => hasPhrase(tokens, phrases))
  );
  // A one-to-one that stays on project work reads like any other meeting of two.
  const mayBeOneOnOne = type === 'meeting' && countActiveSpeakers(conversation.sentences) <= 2;
  return { type, mayBePrivate: !isPublic || !hasWorkCue || mayBeOneOnOne };
}

function scoreTypes(
  windows: Features[],
  weightsByType: SummarizationModels['conversationType']
): TypeScore[] {
  // People state the purpose of a conversation at its start, so the first window counts for more.
  const openingWeight = Math.max(1, windows.length / 3);
  const scores = CONVERSATION_TYPES.map(type => {
    const probabilities = windows.map(
      (features, index) =>
        predictProbability(weightsByType[type], features) * (index === 0 ? openingWeight : 1)
    );
    return { type, score: sumValues(probabilities) };
  });
  const total = sumValues(scores.map(({ score }) => score));
  return scores.map(({ type, score }) => ({ type, score: score / total }));
}
