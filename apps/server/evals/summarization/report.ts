import type { ConversationType } from '../../src/summarization/conversation-types.js';
import {
  checkOwners,
  checkPointsInExtract,
  checkTypes,
  scoreItems,
  type ItemScore,
  type Result,
} from './metrics.js';

export type ReportRow = [measure: string, result: string, target: string];

export function reportTypedSet(results: Result[]): ReportRow[] {
  const checkPrivacy = (...types: ConversationType[]): boolean[] =>
    results
      .filter(({ conversation }) => types.includes(conversation.type))
      .map(({ summary }) => summary.mayBePrivate);
  return [
    ['Type accuracy', formatShare(checkTypes(results)), '90%'],
    [
      'Private: interviews, one-to-ones',
      formatShare(checkPrivacy('interview', 'one_on_one')),
      '100%',
    ],
    ['Private: standups', formatShare(checkPrivacy('standup')), 'at most 20%'],
    ['Commitment F1', formatScore(scoreItems(results, 'commitments', 1)), '80'],
    ['Owner accuracy', formatShare(checkOwners(results)), '90%'],
    ['Decision F1', formatScore(scoreItems(results, 'decisions', 1)), '65'],
    ['Point F1 with the right section', formatScore(scoreItems(results, 'points', 0)), '60'],
  ];
}

export function reportMeetingCorpora(ami: Result[], icsi: Result[]): ReportRow[] {
  return [
    ['AMI and ICSI typed as meeting', formatShare(checkTypes([...ami, ...icsi])), '95%'],
    ['ICSI commitment F1', formatScore(scoreItems(icsi, 'commitments', 2)), '40'],
    ['AMI decision F1', formatScore(scoreItems(ami, 'decisions', 2)), '22'],
    ['AMI points in the human extract', formatShare(checkPointsInExtract(ami)), '80%'],
  ];
}

export function printTable(heading: string, rows: ReportRow[]): void {
  console.log(`\n${heading}`);
  for (const [measure, result, target] of rows) {
    console.log(`  ${measure.padEnd(34)}${result.padEnd(36)}${target && `target ${target}`}`);
  }
}

export function formatShare(outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${((100 * count) / outcomes.length).toFixed(0)}% (${count} of ${outcomes.length})`;
}

function formatScore({ f1, precision, recall }: ItemScore): string {
  return `${(100 * f1).toFixed(1)} (precision ${(100 * precision).toFixed(0)}, recall ${(100 * recall).toFixed(0)})`;
}
