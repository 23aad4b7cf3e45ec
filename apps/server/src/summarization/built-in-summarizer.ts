import { analyzeConversation } from './analyze-conversation.js';
import { classifyConversation } from './classification/classify-conversation.js';
import { resolveDueDate } from './commitments/due-dates.js';
import { PRIVATE_TYPES, SECTIONS_BY_TYPE } from './conversation-types.js';
import { composeDecision } from './decisions/decision-wording.js';
import { extractOutcomes } from './extract-outcomes.js';
import { TRAINED_MODELS, type SummarizationModels } from './models/trained-models.js';
import { selectPoints } from './points/select-points.js';
import type { Summarizer, Summary, SummaryInput } from './summarization.types.js';
import { composeTitle } from './topics/compose-title.js';
import { rankKeyPhrases } from './topics/key-phrases.js';
import { selectTopicTags } from './topics/select-topic-tags.js';
import { formatNote } from './wording/format-note.js';

export function createBuiltInSummarizer(models = TRAINED_MODELS): Summarizer {
  return { summarizeConversation: input => Promise.resolve(buildSummary(input, models)) };
}

function buildSummary(input: SummaryInput, models: SummarizationModels): Summary {
  const analysis = analyzeConversation(input.segments, models);
  const { conversation } = analysis;
  const { type, mayBePrivate } = input.type
    ? { type: input.type, mayBePrivate: PRIVATE_TYPES.includes(input.type) }
    : classifyConversation(conversation, models.conversationType);

  const { decisions, commitments } = extractOutcomes(analysis, type, models);
  const sections = SECTIONS_BY_TYPE[type];
  const points = selectPoints({ ...analysis, sections, decisions, commitments }, models.section);

  const citedSentences = [...points, ...decisions, ...commitments].map(({ sentence }) => sentence);
  const keyPhrases = rankKeyPhrases(conversation, new Set(citedSentences));
  return {
    type,
    mayBePrivate,
    title: composeTitle(type, {
      conversation,
      keyPhrases,
      capturingSpeaker: input.capturingSpeaker,
    }),
    topicTags: selectTopicTags(
      input,
      keyPhrases.map(({ text }) => text)
    ),
    points: points.map(({ section, note, sentence }) => ({
      section,
      text: formatNote(note) + (sentence.isQuestion ? '?' : ''),
      segmentIndex: sentence.segmentIndex,
    })),
    decisions: decisions.map(({ content, sentence }) => ({
      text: formatNote(composeDecision(conversation, sentence, content)),
      segmentIndex: sentence.segmentIndex,
    })),
    commitments: commitments.map(({ task, owner, deadline, sentence }) => ({
      text: formatNote(task),
      owner,
      dueDate: resolveDueDate(deadline, input),
      segmentIndex: sentence.segmentIndex,
    })),
  };
}
