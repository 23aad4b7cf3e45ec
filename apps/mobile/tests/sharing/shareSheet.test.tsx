import { fireEvent, screen } from '@testing-library/react-native';

import { createContext } from '../contexts/contextFixtures';
import { createPage, otherUser, pressButton, pressButtons, renderApp } from '../support';
import { createTeamFakes } from '../support/teams';

const SHARE_TOPIC = 'POST /topic-shares';
const SEND_CONTEXT = 'POST /contexts/:id/shares';

async function chooseRecipient() {
  const fakes = createTeamFakes();
  const context = createContext({ topicTags: ['Acme'] });
  fakes.server.setResponse('GET /contexts/:id', context);
  fakes.server.setResponse('GET /contexts/:id/shares', createPage([]));
  fakes.server.setResponse(SHARE_TOPIC, {});
  fakes.server.setResponse(SEND_CONTEXT);
  await renderApp(fakes, 'Context', { contextId: context.id });
  await pressButton('Share');
  await pressButton(/^Share topic/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Theo Lind' }));
  return fakes.server;
}

it("shares the context's first tag without sending the context", async () => {
  const server = await chooseRecipient();

  await pressButton('Share topic');
  await screen.findByText('Sharing Acme with Theo Lind');

  expect(server.getRequests(SHARE_TOPIC)).toMatchObject([
    { body: { topic: 'Acme', recipientId: otherUser.id } },
  ]);
  expect(server.getRequests(SEND_CONTEXT)).toEqual([]);
});

it('also sends the context when the switch is on', async () => {
  const server = await chooseRecipient();
  fireEvent.press(screen.getByRole('switch', { name: 'Send this one too' }));

  await pressButton('Share topic');
  await screen.findByText('Sharing Acme with Theo Lind');

  expect(server.getRequests(SEND_CONTEXT)).toMatchObject([{ body: { recipientId: otherUser.id } }]);
});

it('sends the context alone', async () => {
  const server = await chooseRecipient();
  fireEvent.press(screen.getByRole('tab', { name: 'Only this one' }));

  await pressButton('Send now');
  await screen.findByText('Sent to Theo Lind');

  expect(server.getRequests(SEND_CONTEXT)).toHaveLength(1);
  expect(server.getRequests(SHARE_TOPIC)).toEqual([]);
});

it("suggests the tags of the user's recent contexts in Topic shares", async () => {
  const fakes = createTeamFakes();
  fakes.server.setResponse('GET /contexts', createPage([createContext({ topicTags: ['Acme'] })]));
  await renderApp(fakes, 'TopicShares');

  await pressButtons('Share a topic', 'Use topic Acme');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Acme');
});
