import {
  CONVERSATION_TYPES,
  SECTIONS_BY_TYPE,
  SUMMARY_SECTIONS,
  type SummarySection,
} from '../../../src/summarization/conversation-types.js';
import {
  createWeightsByLabel,
  type Weights,
} from '../../../src/summarization/models/linear-model.js';
import { describeSentences } from '../../../src/summarization/models/sentence-features.js';
import type { SummarizationModels } from '../../../src/summarization/models/trained-models.js';
import { parseConversation } from '../../../src/summarization/text/conversation.js';
import { degradeConversation, type LabelledConversation } from '../labelled-conversations.js';
import { createDiscontinuityExamples } from './discontinuity-examples.js';
import {
  createBoundaryExamples,
  createCommitmentExamples,
  createSentenceExamples,
  createTypeExamples,
  type ClassWeights,
  type ParsedConversation,
} from './examples.js';
import { fitLogisticRegression, type Example } from './logistic-regression.js';

export type Corpora<Item> = Record<'typed' | 'ami' | 'icsi' | 'primock57', Item[]>;

/**
 * Each typed conversation is used twice: as written and degraded. The recorded corpora are about 40
 * times larger and leave many true items unlabelled, so their negative examples weigh far less.
 */
const TYPED_WEIGHTS = { positive: 0.5, negative: 0.5 };

export function trainModels(corpora: Corpora<LabelledConversation>): SummarizationModels {
  const sentenceBoundary = fitLogisticRegression(corpora.typed.flatMap(createBoundaryExamples), {
    l2Penalty: 2,
    minConversationCount: 4,
  });
  const discontinuity = trainDiscontinuityModel(corpora);
  const parsed = parseCorpora(corpora, sentenceBoundary);
  return {
    sentenceBoundary,
    discontinuity,
    conversationType: trainTypeModels(parsed),
    commitment: trainCommitmentModel(parsed),
    decision: trainDecisionModel(parsed),
    section: createWeightsByLabel(SUMMARY_SECTIONS, section => trainSectionModel(parsed, section)),
  };
}

function parseCorpora(
  corpora: Corpora<LabelledConversation>,
  boundaryWeights: Weights
): Corpora<ParsedConversation> {
  const parseLabelled = (labelled: LabelledConversation): ParsedConversation => {
    const conversation = parseConversation(labelled.segments, boundaryWeights);
    return { ...labelled, conversation, describedSentences: describeSentences(conversation) };
  };
  return {
    typed: [...corpora.typed, ...corpora.typed.map(degradeConversation)].map(parseLabelled),
    ami: corpora.ami.map(parseLabelled),
    icsi: corpora.icsi.map(parseLabelled),
    primock57: corpora.primock57.map(parseLabelled),
  };
}

/** Learns from the short conversations, and from the written abstracts and answers of the meetings. */
function trainDiscontinuityModel({ typed, ami, icsi }: Corpora<LabelledConversation>): Weights {
  const examples = [
    ...typed.flatMap(({ id, segments }) =>
      createDiscontinuityExamples(
        id,
        segments.map(({ text }) => text)
      )
    ),
    ...[...ami, ...icsi].flatMap(({ id, expected: { summary = [], questions = [] } }) =>
      createDiscontinuityExamples(id, [...summary, ...questions.map(({ answer }) => answer ?? '')])
    ),
  ];
  return fitLogisticRegression(examples, { l2Penalty: 1.5, minConversationCount: 8 });
}

function trainTypeModels({
  typed,
  ami,
  icsi,
  primock57,
}: Corpora<ParsedConversation>): SummarizationModels['conversationType'] {
  const windows = [
    ...typed.flatMap(parsed => createTypeExamples(parsed, 0.5)),
    ...[...ami, ...icsi, ...primock57].flatMap(parsed => createTypeExamples(parsed, 0.1)),
  ];
  return createWeightsByLabel(CONVERSATION_TYPES, type =>
    fitLogisticRegression(
      windows.map(window => ({ ...window, isPositive: window.type === type })),
      { l2Penalty: 0.1, minConversationCount: 4 }
    )
  );
}

function trainCommitmentModel({ typed, ami, icsi }: Corpora<ParsedConversation>): Weights {
  const examples = [
    ...typed.flatMap(parsed => createCommitmentExamples(parsed, TYPED_WEIGHTS)),
    ...icsi.flatMap(parsed => createCommitmentExamples(parsed, { positive: 0.8, negative: 0.16 })),
    ...ami.flatMap(parsed => createCommitmentExamples(parsed, { positive: 0.1, negative: 0.025 })),
  ];
  return fitLogisticRegression(examples, { l2Penalty: 1.5, minConversationCount: 4 });
}

function trainDecisionModel({ typed, ami, icsi }: Corpora<ParsedConversation>): Weights {
  const createExamples = (corpus: ParsedConversation[], classWeights: ClassWeights): Example[] =>
    corpus.flatMap(parsed =>
      createSentenceExamples(parsed, parsed.expected.decisions ?? [], classWeights)
    );
  const examples = [
    ...createExamples(typed, { positive: 1.8, negative: 0.6 }),
    ...createExamples([...ami, ...icsi], { positive: 0.8, negative: 0.12 }),
  ];
  return fitLogisticRegression(examples, { l2Penalty: 2, minConversationCount: 8 });
}

function trainSectionModel(
  { typed, ami, icsi }: Corpora<ParsedConversation>,
  section: SummarySection
): Weights {
  const typedExamples = typed
    .filter(({ type }) => SECTIONS_BY_TYPE[type].includes(section))
    .flatMap(parsed => {
      const points = parsed.expected.points?.filter(point => point.section === section);
      return createSentenceExamples(parsed, points ?? [], TYPED_WEIGHTS);
    });
  if (section !== 'key_points') {
    return fitLogisticRegression(typedExamples, { l2Penalty: 1, minConversationCount: 3 });
  }
  const extractExamples = [...ami, ...icsi].flatMap(parsed => {
    const extract = { segmentIndexes: parsed.expected.summarySegmentIndexes ?? [] };
    return createSentenceExamples(parsed, [extract], {
      positive: 0.05,
      negative: 0.05,
    });
  });
  return fitLogisticRegression([...typedExamples, ...extractExamples], {
    l2Penalty: 1.5,
    minConversationCount: 12,
  });
}
