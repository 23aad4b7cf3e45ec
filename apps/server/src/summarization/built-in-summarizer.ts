import { classifyConversation } from './classification/classify-conversation.js';
import { resolveDueDate } from './commitments/due-dates.js';
import { extractCommitments } from './commitments/extract-commitments.js';
import { PRIVATE_TYPES, SECTIONS_BY_TYPE } from './conversation-types.js';
import { extractDecisions } from './decisions/extract-decisions.js';
import { describeSentences } from './models/sentence-features.js';
import { TRAINED_MODELS, type SummarizationModels } from './models/trained-models.js';

import { selectPoints } from './points/select-points.js';
import type { Summarizer, Summary, SummaryInput } from './summarization.types.js';
import { parseConversation } from './text/conversation.js';
import { composeTitle } from './topics/compose-title.js';
import { rankKeyPhrases } from './topics/key-phrases.js';
import { selectTopicTags } from './topics/select-topic-tags.js';
import { formatNote } from './wording/format-note.js';
import { getDialogueParties, shiftPerspective } from './wording/perspective.js';

export function createBuiltInSummarizer(models = TRAINED_MODELS): Summarizer {
  return { summarizeConversation: input => Promise.resolve(buildSummary(input, models)) };
}

function buildSummary(input: SummaryInput, models: SummarizationModels): Summary {
  const conversation = parseConversation(input.segments, models.sentenceBoundary);
  const { type, mayBePrivate } = input.type
    ? { type: input.type, mayBePrivate: PRIVATE_TYPES.includes(input.type) }
    : classifyConversation(conversation, models.conversationType);

  const commitments = extractCommitments(conversation, models.commitment);
  const describedSentences = describeSentences(conversation);
  const ownedSentences = new Set(
    commitments.flatMap(({ owner, evidence }) => (owner === null ? [] : evidence))
  );
  const decisions = extractDecisions(conversation, describedSentences, models.decision).filter(
    ({ sentence }) => !ownedSentences.has(sentence)
  );
  const decisionSentences = new Set(decisions.map(({ sentence }) => sentence));
  const ownTasks = commitments.filter(
    ({ owner, sentence }) => owner !== null || !decisionSentences.has(sentence)
  );
  const points = selectPoints(
    {
      conversation,
      sections: SECTIONS_BY_TYPE[type],
      describedSentences: describedSentences.filter(
        ({ sentence }) => !decisionSentences.has(sentence)
      ),
      commitments: ownTasks,
    },
    models.section
  );

  const citedSentences = new Set(
    [...points, ...decisions, ...ownTasks].map(({ sentence }) => sentence)
  );
  const keyPhrases = rankKeyPhrases(conversation, citedSentences);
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
      text: formatNote(
        conversation.nameBySpeaker.size === 1
          ? content
          : shiftPerspective(content, getDialogueParties(conversation, sentence))
      ),
      segmentIndex: sentence.segmentIndex,
    })),
    commitments: ownTasks.map(({ task, owner, deadline, sentence }) => ({
      text: formatNote(task),
      owner,
      dueDate: resolveDueDate(deadline, input),
      segmentIndex: sentence.segmentIndex,
    })),
  };
}
