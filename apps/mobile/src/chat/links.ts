/** Excludes closing punctuation, but keeps balanced parentheses, as in "/wiki/Go_(game)". */
const LINK_PATTERN =
  /\bhttps?:\/\/(?:[^\s()]|\([^\s()]*\))*(?:[^\s().,;:!?'"’”>\]]|\([^\s()]*\))/gi;

interface LinkPart {
  text: string;
  isLink: boolean;
}

export function splitAtLinks(text: string): LinkPart[] {
  const parts: LinkPart[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    parts.push({ text: text.slice(endIndex, match.index), isLink: false });
    parts.push({ text: match[0], isLink: true });
    endIndex = match.index + match[0].length;
  }
  return [...parts, { text: text.slice(endIndex), isLink: false }];
}
