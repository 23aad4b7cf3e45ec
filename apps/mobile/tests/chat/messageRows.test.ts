import { buildMessageRows } from '../../src/chat/messageRows';
import { currentUser, NOW } from '../support';
import { CHAT_ID, createMessage } from './fakeChat';

it('groups consecutive messages of one author', () => {
  const messages = [createMessage(3, { author: currentUser }), createMessage(2), createMessage(1)];

  expect(buildMessageRows(messages, [])).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: false },
  ]);
});

it("does not group an agent's message with its member's", () => {
  const messages = [createMessage(2, { isAgent: true }), createMessage(1)];

  expect(buildMessageRows(messages, [])[0]?.isFirstInGroup).toBe(true);
});

it('puts a separator above the first message of each day', () => {
  const messages = [
    createMessage(3),
    createMessage(2),
    createMessage(1, { createdAt: '2027-01-11T12:00:00.000Z' }),
  ];

  expect(buildMessageRows(messages, []).map(row => row.separator)).toEqual([null, 'day', 'day']);
});

it('omits an outbox entry whose message has already arrived', () => {
  const sentMessage = createMessage(1, { author: currentUser });
  const entry = {
    message: { chatId: CHAT_ID, clientId: sentMessage.clientId, body: sentMessage.body },
    authorId: currentUser.id,
    queuedAtMs: Date.parse(NOW),
    rejectionCode: null,
  };

  expect(buildMessageRows([sentMessage], [entry])).toMatchObject([{ kind: 'sent' }]);
});
