import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import {
  CONVERSATION_TYPES,
  SUMMARY_SECTIONS,
} from '../../src/summarization/conversation-types.js';

const itemSchema = z.object({ text: z.string().optional(), segmentIndexes: z.array(z.int()) });

const conversationSchema = z.object({
  id: z.string(),
  type: z.enum(CONVERSATION_TYPES),
  capturingSpeaker: z.string().optional(),
  segments: z.array(z.object({ speaker: z.string(), text: z.string() })),
  expected: z.object({
    summary: z.array(z.string()).optional(),
    summarySegmentIndexes: z.array(z.int()).optional(),
    points: z.array(itemSchema.extend({ section: z.enum(SUMMARY_SECTIONS) })).optional(),
    decisions: z.array(itemSchema).optional(),
    questions: z
      .array(itemSchema.extend({ question: z.string(), answer: z.string().nullable() }))
      .optional(),
    commitments: z.array(itemSchema.extend({ owner: z.string().optional() })).optional(),
  }),
});

export type LabelledItem = z.infer<typeof itemSchema>;
export type LabelledConversation = z.infer<typeof conversationSchema>;

export const CASES_DIRECTORY = path.join(import.meta.dirname, 'cases');

export function readConversations(...pathSegments: string[]): LabelledConversation[] {
  const directory = path.join(...pathSegments);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName =>
      conversationSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
    );
}

/** Reads the first command-line argument, relative to where npm was started. */
export function getDataDirectory(scriptName: string): string {
  const [dataDirectory] = process.argv.slice(2);
  if (dataDirectory === undefined) {
    console.error(
      `Usage: npm run ${scriptName} -- <directory with ami, icsi, primock57 and typed>`
    );
    process.exit(2);
  }
  return path.resolve(process.env.INIT_CWD ?? '', dataDirectory);
}

/** Imitates the recognizer at its worst: no punctuation, no letter case and no speaker names. */
export function degradeConversation(conversation: LabelledConversation): LabelledConversation {
  const { segments, expected, capturingSpeaker } = conversation;
  const speakers = [...new Set(segments.map(({ speaker }) => speaker))];
  const getLabel = (speaker: string): string => `Speaker ${speakers.indexOf(speaker) + 1}`;
  return {
    ...conversation,
    capturingSpeaker: capturingSpeaker && getLabel(capturingSpeaker),
    segments: segments.map(({ speaker, text }) => ({
      speaker: getLabel(speaker),
      text: text.toLowerCase().replaceAll(/[.,?!;:]+(?=\s|$)/g, ''),
    })),
    expected: {
      ...expected,
      commitments: expected.commitments?.map(item => ({
        ...item,
        owner: item.owner && getLabel(item.owner),
      })),
    },
  };
}
