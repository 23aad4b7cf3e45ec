import { getSourceUserId, type Access } from '../../retrieval/retrieval-scope.js';
import type { Excerpt, ExcerptSpeaker } from '../../retrieval/retrieval.types.js';
import { findStems, listStems } from '../../retrieval/text/stems.js';
import type { Query, QueryTerm, Subject } from '../questions/query.types.js';

/** Returns the member that "I" or "you" refers to. */
export function getSubjectUserId(subject: Subject | null, access: Access): string | null {
  if (subject?.kind === 'asker') return access.askerId;
  return subject?.kind === 'addressee' ? getSourceUserId(access) : null;
}

export function listSubjectSpeakers(
  { speakers, ownerId, type }: Excerpt,
  subject: Subject | null,
  access: Access
): ExcerptSpeaker[] {
  const others = speakers.filter(speaker => speaker.userId !== ownerId);
  const guests = others.filter(speaker => speaker.userId === null);
  switch (subject?.kind) {
    case 'asker':
    case 'addressee':
      return speakers.filter(speaker => speaker.userId === getSubjectUserId(subject, access));
    case 'counterpart':
      return guests.length > 0 ? guests : others;
    case 'candidate':
      // An interview may have been classified as another type of open conversation.
      return type === 'sales_call' || type === 'standup' ? [] : guests;
    case 'name':
      return listNamedSpeakers(speakers, subject.stems);
    case undefined:
      return [];
  }
}

export function listSpeakerStems({ speakers }: Excerpt): string[] {
  return speakers.flatMap(speaker => listStems(speaker.name));
}

/** Returns the speakers whose names share the most stems with `stems`, preferring a whole name. */
export function listNamedSpeakers(speakers: ExcerptSpeaker[], stems: string[]): ExcerptSpeaker[] {
  const scores = speakers.map(({ name }) => {
    const nameStems = listStems(name);
    const matchCount = nameStems.filter(stem => stems.includes(stem)).length;
    return matchCount > 0 && matchCount === nameStems.length ? matchCount + 1 : matchCount;
  });
  const bestScore = Math.max(1, ...scores);
  return speakers.filter((_speaker, index) => scores[index] === bestScore);
}

/**
 * Tells whether a term that is part of a speaker's name refers to that speaker. In lower case,
 * "bill" does not, if the transcript has it in lower case too.
 */
export function namesSpeaker(
  { stem, role }: QueryTerm,
  { subject, terms }: Query,
  { segments }: Excerpt
): boolean {
  // "2" in "Speaker 2".
  const followsName = terms[terms.findIndex(term => term.stem === stem) - 1]?.role === 'name';
  if (
    role === 'name' ||
    followsName ||
    (subject?.kind === 'name' && subject.stems.includes(stem))
  ) {
    return true;
  }
  const isCommonWord = segments
    .filter(({ text }) => text.includes(stem))
    .some(({ text }) =>
      findStems(text).some(word => word.value === stem && text.startsWith(stem, word.start))
    );
  return /\p{L}/u.test(stem) && !isCommonWord;
}
