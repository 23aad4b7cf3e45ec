import { assignParticipantColors, getChatTitle } from '../../src/chat/chatNames';
import { currentUser, otherUser } from '../support';
import { createChat, thirdUser } from './fakeChat';

it('titles a group with first names, and with full names where they collide', () => {
  const namesake = { ...otherUser, id: 'user-namesake', displayName: 'Theo Park' };
  const participants = [currentUser, otherUser, namesake, thirdUser].map(person => ({
    ...person,
    isActive: true,
    agentAutoReply: false,
  }));

  const title = getChatTitle(createChat({ isGroup: true, participants }), currentUser.id);

  expect(title).toBe('Theo Lind, Theo Park, Priya');
});

it('resolves a colour collision without changing the other participants', () => {
  const people = [currentUser, { ...thirdUser, avatarColor: 'green' as const }, otherUser];

  const colorsById = assignParticipantColors(people, currentUser.id);

  expect(people.map(person => colorsById.get(person.id))).toEqual(['green', 'orange', 'blue']);
});
