import { createBuiltInSummarizer } from '../../src/summarization/built-in-summarizer.js';
import {
  CASES_DIRECTORY,
  degradeConversation,
  getDataDirectory,
  readConversations,
} from './labelled-conversations.js';
import { summarizeAll } from './metrics.js';
import { printTable, reportMeetingCorpora, reportTypedSet } from './report.js';
import { reportTiming } from './timing.js';

const dataDirectory = getDataDirectory('evaluate:summarization');
const summarizer = createBuiltInSummarizer();

const typed = readConversations(dataDirectory, 'typed', 'validation');
const ami = readConversations(dataDirectory, 'ami', 'validation');
const icsi = readConversations(dataDirectory, 'icsi', 'validation');

const typedSets = {
  'Typed set, validation split': typed,
  'The same without punctuation, letter case or speaker names': typed.map(degradeConversation),
  'Held-out cases': readConversations(CASES_DIRECTORY, 'held-out'),
  'Held-out disfluent cases': readConversations(CASES_DIRECTORY, 'held-out-disfluent'),
};
for (const [heading, conversations] of Object.entries(typedSets)) {
  printTable(heading, reportTypedSet(await summarizeAll(summarizer, conversations)));
}
printTable(
  'Recorded meetings, validation splits',
  reportMeetingCorpora(await summarizeAll(summarizer, ami), await summarizeAll(summarizer, icsi))
);
printTable(
  'CPU time per summary',
  await reportTiming(
    summarizer,
    icsi.flatMap(({ segments }) => segments)
  )
);
