import { MEMBERS, OWNER, READERS, type AccessCases } from './access-case.js';
import { queryWorkspace, targetContext } from './requests.js';
import type { Scenario } from './scenario.js';

const getNewPointIds = ({ context }: Scenario) => ({
  sourceSegmentId: context.segments[0]?.id,
  ownerSpeakerId: context.speakers[0]?.id,
});

export const contextCases: AccessCases = {
  listContexts: { allowed: MEMBERS, buildRequest: queryWorkspace },
  getContext: { allowed: READERS, buildRequest: targetContext },
  updateContext: {
    allowed: OWNER,
    buildRequest: scenario => targetContext(scenario, { spaceId: scenario.space.id }),
    getForeignIds: ({ space }) => ({ spaceId: space.id }),
  },
  deleteContext: { allowed: OWNER, buildRequest: targetContext },

  listSegments: { allowed: READERS, buildRequest: targetContext },
  updateSegment: {
    allowed: OWNER,
    buildRequest: ({ context }) => ({
      params: { id: context.segments[0]?.id },
      body: { speakerId: context.speakers[1]?.id },
    }),
    getForeignIds: ({ context }) => ({ speakerId: context.speakers[1]?.id }),
  },
  replaceText: {
    allowed: OWNER,
    buildRequest: scenario =>
      targetContext(scenario, { searchText: 'quote', replacementText: 'offer' }),
  },

  createSpeaker: {
    allowed: OWNER,
    buildRequest: scenario => targetContext(scenario, { name: 'Sam' }),
  },
  updateSpeaker: {
    allowed: OWNER,
    buildRequest: ({ context, member }) => ({
      params: { id: context.speakers[0]?.id },
      body: { userId: member.id },
    }),
    getForeignIds: ({ member }) => ({ userId: member.id }),
  },
  mergeSpeaker: {
    allowed: OWNER,
    buildRequest: ({ context }) => ({
      params: { id: context.speakers[0]?.id },
      body: { targetSpeakerId: context.speakers[1]?.id },
    }),
    getForeignIds: ({ context }) => ({ targetSpeakerId: context.speakers[1]?.id }),
  },
  setOwnSpeaker: {
    allowed: OWNER,
    buildRequest: scenario =>
      targetContext(scenario, { speakerId: scenario.context.speakers[0]?.id }),
    getForeignIds: ({ context }) => ({ speakerId: context.speakers[0]?.id }),
  },

  createPoint: {
    allowed: OWNER,
    buildRequest: scenario =>
      targetContext(scenario, {
        kind: 'commitment',
        text: 'Call Dana',
        ...getNewPointIds(scenario),
      }),
    getForeignIds: getNewPointIds,
  },
  updatePoint: {
    allowed: OWNER,
    buildRequest: ({ context }) => ({
      params: { id: context.points[0]?.id },
      body: { done: true },
    }),
    getForeignIds: ({ context }) => ({ ownerSpeakerId: context.speakers[0]?.id }),
  },
  deletePoint: {
    allowed: OWNER,
    buildRequest: ({ context }) => ({ params: { id: context.points[0]?.id } }),
  },
};
