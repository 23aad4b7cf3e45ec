import { MAX_DURATION_MS } from '../import.constants.js';
import type { Utterance } from './utterance.js';

const USUAL_MS_PER_WORD = 400;
/** Faster than anyone speaks, so only text that cannot fit the duration limit exceeds it. */
const MIN_MS_PER_WORD = 120;
const MS_PER_DAY = 24 * 3_600_000;

/** Estimates the times that the file does not give, from the word counts. */
export function completeTimes(utterances: Utterance[]): Required<Utterance>[] {
  const fittingMsPerWord = Math.floor(MAX_DURATION_MS / countWords(utterances));
  const maxMsPerWord = Math.max(Math.min(USUAL_MS_PER_WORD, fittingMsPerWord), MIN_MS_PER_WORD);
  const groups = groupByStartTime(convertTimesOfDay(utterances));

  return groups.flatMap((group, index) => {
    let nextStartMs = group[0]?.startMs ?? 0;
    const availableMs = (groups[index + 1]?.[0]?.startMs ?? Infinity) - nextStartMs;
    const msPerWord = Math.min(maxMsPerWord, Math.max(availableMs, 0) / countWords(group));
    return group.map(utterance => {
      const startMs = nextStartMs;
      nextStartMs += Math.floor(countWords([utterance]) * msPerWord);
      return {
        ...utterance,
        startMs,
        endMs: utterance.endMs ?? Math.max(nextStartMs, startMs + 1),
      };
    });
  });
}

/** Plain text that starts beyond the duration limit gives times of day, not offsets. */
function convertTimesOfDay(utterances: Utterance[]): Utterance[] {
  const { startMs: originMs = 0, endMs } = utterances[0] ?? {};
  if (endMs !== undefined || originMs <= MAX_DURATION_MS) {
    return utterances;
  }
  return utterances.map(utterance => {
    if (utterance.startMs === undefined) {
      return utterance;
    }
    const offsetMs = utterance.startMs - originMs;
    const isNextDay = offsetMs < -MS_PER_DAY / 2;
    return { ...utterance, startMs: isNextDay ? offsetMs + MS_PER_DAY : Math.max(offsetMs, 0) };
  });
}

/** Each utterance that has a start time begins a group. */
function groupByStartTime(utterances: Utterance[]): Utterance[][] {
  const groups: Utterance[][] = [];
  for (const utterance of utterances) {
    const lastGroup = groups.at(-1);
    if (lastGroup && utterance.startMs === undefined) {
      lastGroup.push(utterance);
    } else {
      groups.push([utterance]);
    }
  }
  return groups;
}

function countWords(utterances: Utterance[]): number {
  return utterances.reduce((total, { text }) => total + text.split(' ').length, 0);
}
