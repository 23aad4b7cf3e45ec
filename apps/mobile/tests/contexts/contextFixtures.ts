import type { Context, Point, Segment } from '../../src/api/api.generated';
import { createContextListItem, createFakes, createPage, currentUser, renderApp } from '../support';

export const CONTEXT_ID = 'context-1';

const OBJECTION: Point = {
  id: 'point-objection',
  contextId: CONTEXT_ID,
  kind: 'summary',
  section: 'objections',
  text: 'The set-up fee is too high',
  order: 0,
  sourceSegmentId: 'segment-0',
  sourceStartMs: 4000,
  ownerSpeakerId: null,
  ownerName: null,
  dueDate: null,
  done: false,
  editedAt: null,
};

const COMMITMENT: Point = {
  ...OBJECTION,
  id: 'point-commitment',
  kind: 'commitment',
  section: null,
  text: 'Send the revised quote',
  sourceSegmentId: 'segment-1',
  sourceStartMs: 9000,
  ownerSpeakerId: 'speaker-maya',
  ownerName: 'Maya Okafor',
  dueDate: '2027-01-15',
};

const SEGMENTS: Segment[] = [
  {
    speakerId: 'speaker-1',
    speaker: 'Speaker 1',
    startMs: 4000,
    text: 'Honestly, it is too high.',
  },
  { speakerId: 'speaker-maya', speaker: 'Maya Okafor', startMs: 9000, text: 'I’ll send a quote.' },
].map((segment, index) => ({
  ...segment,
  id: `segment-${index}`,
  contextId: CONTEXT_ID,
  index,
  endMs: segment.startMs + 3000,
}));

export function createContext(overrides: Partial<Context> = {}): Context {
  const { displayName, id: userId } = currentUser;
  return {
    ...createContextListItem({ id: CONTEXT_ID }),
    owner: currentUser,
    spaceName: 'Acme',
    source: 'capture',
    note: '',
    isPrivacyAuto: true,
    hasAudio: true,
    hasSpeech: true,
    needsSpeakerConfirmation: false,
    isSummaryPending: false,
    missingChunkIndexes: [],
    canFinishPartially: false,
    sections: ['needs', 'objections', 'next_steps'],
    speakers: [
      { id: 'speaker-1', label: 'Speaker 1', name: null, displayName: 'Speaker 1', userId: null },
      { id: 'speaker-maya', label: 'Speaker 2', name: displayName, displayName, userId },
    ],
    points: [OBJECTION, COMMITMENT],
    ...overrides,
  };
}

/** Opens the Context screen, with a fake server that stores changes to the context. */
export async function openContext(overrides: Partial<Context> = {}, segmentId?: string) {
  const fakes = createFakes();
  const context = createContext(overrides);
  fakes.server.setResponse('GET /contexts/:id', context);
  fakes.server.setResponse('PATCH /contexts/:id', ({ body }) => Object.assign(context, body));
  fakes.server.setResponse('GET /contexts/:id/segments', createPage(SEGMENTS));
  await renderApp(fakes, 'Context', { contextId: CONTEXT_ID, segmentId });
  const getBodies = (route: string) => fakes.server.getRequests(route).map(({ body }) => body);
  return { fakes, context, getBodies };
}
