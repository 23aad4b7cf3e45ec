import { assignSoftColors } from '../../src/design/softColors';
import { SOFT_COLOR_NAMES } from '../../src/design/tokens';

const createMembers = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `user-${index}`, avatarColor: 'pink' }));

it('keeps the avatar colour of the first member who has it', () => {
  const colors = assignSoftColors(createMembers(2));

  expect(colors.get('user-0')).toBe('pink');
});

it('resolves collisions with distinct colours', () => {
  const colors = assignSoftColors(createMembers(SOFT_COLOR_NAMES.length));

  expect(new Set(colors.values())).toEqual(new Set(SOFT_COLOR_NAMES));
});

it('colours every member of a group larger than the palette', () => {
  const colors = assignSoftColors(createMembers(12));

  expect(colors.size).toBe(12);
});
