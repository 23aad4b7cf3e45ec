import type { Mention } from '../../api/api.generated';
import type { MentionTarget } from './mentionTargets';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}_]/u;

export interface TextPart {
  text: string;
  isMention: boolean;
}

/** The text between the "@" that is being completed and the caret. */
export interface MentionQuery {
  startIndex: number;
  text: string;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const startIndex = listMentionStarts(text.slice(0, caretIndex)).at(-1);
  if (startIndex === undefined) return null;
  return { startIndex, text: text.slice(startIndex + 1, caretIndex) };
}

/** Replaces the query with the target's name and a space. */
export function completeMention(text: string, query: MentionQuery, target: MentionTarget): string {
  const textAfterQuery = text.slice(query.startIndex + 1 + query.text.length);
  return `${text.slice(0, query.startIndex)}@${target.name} ${textAfterQuery.replace(/^ /, '')}`;
}

/** Finds the targets that `body` names in full, by name or by handle, in any letter case. */
export function findMentions(body: string, targets: readonly MentionTarget[]): Mention[] {
  const candidates = targets.flatMap(({ member, isAgent, name }) =>
    (isAgent ? [name] : [name, member.handle]).map(alias => ({
      userId: member.id,
      isAgent,
      text: `@${alias}`,
    }))
  );
  const mentions = listMentionStarts(body).flatMap(
    index => matchMention(body, index, candidates) ?? []
  );
  return [...new Map(mentions.map(mention => [mention.text, mention])).values()];
}

export function splitAtMentions(body: string, mentions: readonly Mention[]): TextPart[] {
  const parts: TextPart[] = [];
  let endIndex = 0;
  for (const index of listMentionStarts(body)) {
    const mention = index < endIndex ? null : matchMention(body, index, mentions);
    if (!mention) continue;
    parts.push({ text: body.slice(endIndex, index), isMention: false });
    parts.push({ text: mention.text, isMention: true });
    endIndex = index + mention.text.length;
  }
  return [...parts, { text: body.slice(endIndex), isMention: false }];
}

/** The indexes of each "@" that starts a word, which excludes email addresses. */
function listMentionStarts(text: string): number[] {
  return [...text.matchAll(/@/g)]
    .map(match => match.index)
    .filter(index => !WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)));
}

/** The longest candidate that `body` has at `index` as whole words, with the text as typed. */
function matchMention(body: string, index: number, candidates: readonly Mention[]): Mention | null {
  const [match] = candidates
    .filter(
      ({ text }) => body.slice(index, index + text.length).toLowerCase() === text.toLowerCase()
    )
    .filter(({ text }) => !WORD_CHARACTER_PATTERN.test(body.charAt(index + text.length)))
    .sort((left, right) => right.text.length - left.text.length);
  return match ? { ...match, text: body.slice(index, index + match.text.length) } : null;
}
