import type { Summarizer, TranscriptSegment } from '../../src/summarization/summarization.types.js';
import { createInput } from './metrics.js';
import type { ReportRow } from './report.js';

const WORDS_PER_MINUTE = 160;
const SHORT_DURATION_MINUTES = 24;
const PART_COUNT = 10;
const RUN_COUNT = 3;

/** Compares one 4-hour transcript with the mean of the ten 24-minute parts that it consists of. */
export async function reportTiming(
  summarizer: Summarizer,
  segments: TranscriptSegment[]
): Promise<ReportRow[]> {
  const parts = Array.from({ length: PART_COUNT }, (): TranscriptSegment[] => []);
  let wordCount = 0;
  for (const segment of segments) {
    parts[Math.floor(wordCount / (WORDS_PER_MINUTE * SHORT_DURATION_MINUTES))]?.push(segment);
    wordCount += segment.text.split(' ').length;
  }
  const shortMs = (await measureFastestRunMs(summarizer, parts)) / PART_COUNT;
  const longMs = await measureFastestRunMs(summarizer, [parts.flat()]);
  return [
    ['24 minutes', `${shortMs.toFixed(0)} ms`, ''],
    ['4 hours', `${longMs.toFixed(0)} ms`, ''],
    ['Ratio', (longMs / shortMs).toFixed(1), 'at most 12'],
  ];
}

async function measureFastestRunMs(
  summarizer: Summarizer,
  transcripts: TranscriptSegment[][]
): Promise<number> {
  const durationsMs: number[] = [];
  for (let run = 0; run < RUN_COUNT; run++) {
    const startUsage = process.cpuUsage();
    for (const segments of transcripts)
      await summarizer.summarizeConversation(createInput({ segments }));
    const { user, system } = process.cpuUsage(startUsage);
    durationsMs.push((user + system) / 1000);
  }
  return Math.min(...durationsMs);
}
