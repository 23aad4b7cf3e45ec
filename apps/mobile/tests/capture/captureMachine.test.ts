import { getNextStatus } from '../../src/capture/captureMachine';

it.each([
  ['idle', 'start', 'starting'],
  ['starting', 'microphone_opened', 'recording'],
  ['starting', 'start_failed', 'idle'],
  ['recording', 'pause', 'paused'],
  ['recording', 'frames_stalled', 'interrupted'],
  ['recording', 'stop', 'stopping'],
  ['paused', 'resume', 'recording'],
  ['paused', 'stop', 'stopping'],
  ['interrupted', 'frames_resumed', 'recording'],
  ['interrupted', 'pause', 'paused'],
  ['interrupted', 'stop', 'stopping'],
  ['stopping', 'stopped', 'idle'],
] as const)('moves from %s on %s to %s', (status, event, expectedStatus) => {
  expect(getNextStatus(status, event)).toBe(expectedStatus);
});

it.each([
  ['idle', 'stop'],
  ['starting', 'start'],
  ['recording', 'start'],
  ['paused', 'frames_stalled'],
  ['paused', 'frames_resumed'],
  ['stopping', 'start'],
  ['stopping', 'resume'],
  ['stopping', 'stop'],
] as const)('stays %s on %s', (status, event) => {
  expect(getNextStatus(status, event)).toBe(status);
});
