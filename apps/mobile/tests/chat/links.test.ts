import { splitAtLinks } from '../../src/chat/links';

it.each([
  ['See https://example.com/deck?page=2.', ['https://example.com/deck?page=2']],
  ['(http://example.com), HTTPS://example.org', ['http://example.com', 'HTTPS://example.org']],
  ['https://example.com/wiki/Go_(game)', ['https://example.com/wiki/Go_(game)']],
  ['saidso://capture javascript:alert(1) https://', []],
])('finds the links in "%s"', (text, expected) => {
  const links = splitAtLinks(text).filter(part => part.isLink);

  expect(links.map(link => link.text)).toEqual(expected);
});

it('keeps the text around a link', () => {
  const parts = splitAtLinks('See https://example.com, please');

  expect(parts.map(part => part.text)).toEqual(['See ', 'https://example.com', ', please']);
});
