import { runWithTemporaryApi } from '../../dev/temporary-api.js';
import { getDataDirectory, readConversations } from '../summarization/labelled-conversations.js';
import { formatShare, printTable } from '../summarization/report.js';
import { askConversationQuestions, askWorkspaceQuestions, type Outcome } from './ask-questions.js';
import { readCases } from './case-questions.js';

const dataDirectory = getDataDirectory('evaluate:retrieval');
const split = process.argv[3] ?? 'validation';

await runWithTemporaryApi(async api => {
  const askSet = (setName: string): Promise<Outcome[]> =>
    askConversationQuestions(api, readConversations(dataDirectory, setName, split));

  printOutcomes(`Typed set, ${split} split`, await askSet('typed'), '80%', '70%');
  printOutcomes('Held-out cases', await askConversationQuestions(api, readCases('held-out')));
  printOutcomes('Seed conversations, asked across the workspace', await askWorkspaceQuestions(api));
  printOutcomes(`AMI, ${split} split`, await askSet('ami'), '70%');
  printOutcomes(`ICSI, ${split} split`, await askSet('icsi'), '70%');
});

function printOutcomes(
  heading: string,
  outcomes: Outcome[],
  evidenceTarget = '',
  notFoundTarget = ''
): void {
  const answerable = outcomes.filter(outcome => outcome.isAnswerable);
  const unanswerable = outcomes.filter(outcome => !outcome.isAnswerable);
  const definite = outcomes.filter(outcome => outcome.isDefinite);
  const measures: [string, boolean[], string][] = [
    [
      'Evidence in the first 3 citations',
      answerable.map(outcome => outcome.hasEvidence),
      evidenceTarget,
    ],
    ['"Not found", answerable', answerable.map(outcome => !outcome.isAnswered), ''],
    ['"Not found", unanswerable', unanswerable.map(outcome => !outcome.isAnswered), notFoundTarget],
    ['Definite answer, unanswerable', unanswerable.map(outcome => outcome.isDefinite), ''],
    ['Definite answers with evidence', definite.map(outcome => outcome.hasEvidence), ''],
    ['Verbatim, readable quotes', outcomes.flatMap(outcome => outcome.verbatimChecks), '100%'],
  ];
  printTable(
    heading,
    measures
      .filter(([, results]) => results.length > 0)
      .map(([measure, results, target]) => [measure, formatShare(results), target])
  );
}
