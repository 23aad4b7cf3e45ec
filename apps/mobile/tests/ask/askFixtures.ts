import type { AskTurn, Citation } from '../../src/api/api.generated';
import {
  createFakes,
  createPage,
  createPagedHandler,
  currentUser,
  NOW,
  teamWorkspace,
} from '../support';

export function createCitation(overrides: Partial<Citation> = {}): Citation {
  return {
    contextId: 'context-1',
    segmentId: 'segment-1',
    quote: 'Let’s waive the fee.',
    speakerName: 'Dana',
    isViewerSpeaking: false,
    startMs: 724_000,
    contextTitle: 'Acme renewal',
    contextType: 'sales_call',
    contextStartedAt: NOW,
    canOpen: true,
    ...overrides,
  };
}

export function createTurn(overrides: Partial<AskTurn> = {}): AskTurn {
  return {
    id: 'turn-1',
    userId: currentUser.id,
    workspaceId: teamWorkspace.id,
    scope: 'all',
    scopeId: null,
    question: 'What did we decide?',
    answer: 'Decided today: Waive the fee.',
    answerStatus: 'answered',
    emphasis: [{ start: 15, end: 28 }],
    citations: [createCitation()],
    rating: 'none',
    suggestions: [],
    createdAt: NOW,
    ...overrides,
  };
}

export function createAskFakes(history: AskTurn[] = []) {
  const fakes = createFakes();
  fakes.server.setResponse('GET /ask-turns', createPagedHandler(history));
  fakes.server.setResponse('GET /ask/suggestions', { suggestions: [] });
  fakes.server.setResponse('GET /search', { ...createPage([]), titleMatches: [] });
  fakes.server.setResponse(
    'POST /ask',
    createTurn({ id: 'turn-new', answer: 'By Friday.', emphasis: [] })
  );
  return fakes;
}
