import { createBuiltInSummarizer } from '../../src/summarization/built-in-summarizer.js';
import type { SummaryInput } from '../../src/summarization/summarization.types.js';

const TUESDAY_MORNING = new Date('2026-03-03T10:00:00Z');

/** Parses entries of the form `speaker: text`. */
export function parseSegments(script: string[]) {
  return script.map(entry => {
    const separatorIndex = entry.indexOf(': ');
    return { speaker: entry.slice(0, separatorIndex), text: entry.slice(separatorIndex + 2) };
  });
}

export function createSummaryInput(script: string[], overrides: Partial<SummaryInput> = {}) {
  const defaults = { capturingSpeaker: null, timeZone: 'UTC', candidateTopics: [] };
  return { ...defaults, segments: parseSegments(script), startedAt: TUESDAY_MORNING, ...overrides };
}

export function summarizeScript(script: string[], overrides: Partial<SummaryInput> = {}) {
  return createBuiltInSummarizer().summarizeConversation(createSummaryInput(script, overrides));
}

export function getTexts(items: { text: string }[]) {
  return items.map(item => item.text);
}
