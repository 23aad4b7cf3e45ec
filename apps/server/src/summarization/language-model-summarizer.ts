import type { LanguageModel } from '../language-model/language-model.types.js';
import { getDeadlineTokens } from './commitments/deadlines.js';
import { resolveDueDate } from './commitments/due-dates.js';
import {
  MAX_POINT_COUNT,
  MAX_TITLE_LENGTH,
  PRIVATE_TYPES,
  SECTIONS_BY_TYPE,
  type ConversationType,
} from './conversation-types.js';
import {
  createClassificationRequest,
  createExtractionRequest,
  createOverviewRequest,
  type CitedItem,
  type Extraction,
} from './prompting/completion-requests.js';
import { splitIntoWindows, type TranscriptWindow } from './prompting/transcript-windows.js';
import type { ExtractedItem, Summarizer, Summary, SummaryInput } from './summarization.types.js';
import { tokenizeText } from './text/tokens.js';
import { containsWholeWords } from './text/whole-words.js';
import { selectTopicTags } from './topics/select-topic-tags.js';

export function createLanguageModelSummarizer(languageModel: LanguageModel): Summarizer {
  return { summarizeConversation: input => generateSummary(languageModel, input) };
}

async function generateSummary(
  languageModel: LanguageModel,
  input: SummaryInput
): Promise<Summary> {
  const windows = splitIntoWindows(input.segments);
  const { type, mayBePrivate } = input.type
    ? { type: input.type, mayBePrivate: false }
    : await languageModel.generateObject(createClassificationRequest(windows[0]?.text ?? ''));
  const extraction = await extractItems(languageModel, windows, type);
  const overview = await languageModel.generateObject(createOverviewRequest(extraction));

  const preferredPoints = overview.bestPointIds.flatMap(id => extraction.points[id] ?? []);
  const keptPoints = [...new Set([...preferredPoints, ...extraction.points])].slice(
    0,
    MAX_POINT_COUNT
  );
  const speakers = new Set(input.segments.map(segment => segment.speaker));
  return {
    type,
    mayBePrivate: mayBePrivate || PRIVATE_TYPES.includes(type),
    title: overview.title.slice(0, MAX_TITLE_LENGTH),
    topicTags: selectTopicTags(input, overview.topicTags),
    points: SECTIONS_BY_TYPE[type].flatMap(section =>
      extraction.points
        .filter(point => point.section === section && keptPoints.includes(point))
        .map(point => ({ ...omitQuote(point), section }))
    ),
    decisions: extraction.decisions
      .filter((_decision, id) => !overview.reversedDecisionIds.includes(id))
      .map(omitQuote),
    commitments: extraction.commitments.map(({ owner, dueText, ...item }) => ({
      ...omitQuote(item),
      owner: owner !== null && speakers.has(owner) ? owner : null,
      dueDate: resolveDueDate(getDeadlineTokens(tokenizeText(dueText ?? '')), input),
    })),
  };
}

/** Requests one window at a time, because a local model server queues concurrent requests. */
async function extractItems(
  languageModel: LanguageModel,
  windows: TranscriptWindow[],
  type: ConversationType
): Promise<Extraction> {
  const extraction: Extraction = { points: [], decisions: [], commitments: [] };
  for (const window of windows) {
    const output = await languageModel.generateObject(createExtractionRequest(window.text, type));
    appendVerifiedItems(extraction.points, output.points, window);
    appendVerifiedItems(extraction.decisions, output.decisions, window);
    appendVerifiedItems(extraction.commitments, output.commitments, window);
  }
  return extraction;
}

/** Keeps the items that quote a segment of `window` which no earlier window has already cited. */
function appendVerifiedItems<Item extends CitedItem>(
  target: Item[],
  items: Item[],
  window: TranscriptWindow
): void {
  const citedIndexes = new Set(target.map(item => item.segmentIndex));
  const verifiedItems = items.filter(({ text, segmentIndex, quote }) => {
    const sourceText = window.segmentByIndex.get(segmentIndex)?.text ?? '';
    return (
      text.trim() !== '' && !citedIndexes.has(segmentIndex) && containsWholeWords(sourceText, quote)
    );
  });
  target.push(...verifiedItems);
}

function omitQuote({ text, segmentIndex }: CitedItem): ExtractedItem {
  return { text: text.trim(), segmentIndex };
}
