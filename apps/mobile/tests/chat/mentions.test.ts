import { listMentionTargets } from '../../src/chat/mentions/mentionTargets';
import {
  completeMention,
  findMentionQuery,
  findMentions,
  splitAtMentions,
} from '../../src/chat/mentions/mentionText';
import { matchesName } from '../../src/chat/nameSearch';
import { currentUser, otherUser } from '../support';

const targets = listMentionTargets([currentUser, otherUser], [], currentUser.id);

it.each([
  ['@Theo Lind, hello', { isAgent: false, text: '@Theo Lind' }],
  ['hello @THEO', { isAgent: false, text: '@THEO' }],
  ['(@agent for theo)', { isAgent: true, text: '@agent for theo' }],
])('finds the mention in "%s"', (body, mention) => {
  expect(findMentions(body, targets)).toEqual([{ userId: otherUser.id, ...mention }]);
});

it.each(['dana@theo.example', '@theodore', '@ theo'])('finds no mention in "%s"', body => {
  expect(findMentions(body, targets)).toEqual([]);
});

it('gives members with one display name distinct targets', () => {
  const namesake = { ...otherUser, id: 'user-namesake', handle: 'theo2' };

  const names = listMentionTargets([otherUser, namesake], [], currentUser.id).map(
    ({ name }) => name
  );

  expect(names).toEqual([
    'Theo Lind (theo)',
    'Agent for Theo Lind (theo)',
    'Theo Lind (theo2)',
    'Agent for Theo Lind (theo2)',
  ]);
});

it('completes a mention in the middle of the text', () => {
  const text = 'Ask @Th about it';
  const query = findMentionQuery(text, 'Ask @Th'.length);

  expect(completeMention(text, query!, targets[0]!)).toBe('Ask @Theo Lind about it');
});

it('splits a body at its mentions', () => {
  const body = 'Ask @Theo Lind today';

  expect(splitAtMentions(body, findMentions(body, targets))).toEqual([
    { text: 'Ask ', isMention: false },
    { text: '@Theo Lind', isMention: true },
    { text: ' today', isMention: false },
  ]);
});

it('matches a later word of a name without its accent', () => {
  expect(matchesName('mul', ['Zoë Müller'])).toBe(true);
});
