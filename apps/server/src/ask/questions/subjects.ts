import { listStems } from '../../retrieval/text/stems.js';
import type { Subject } from './query.types.js';
import { GENERIC_STEMS } from './question-cues.js';

const SUBJECT_PATTERNS = [
  /\b(?:did|does|do|has|have|is|are|am|was|were|will) ((?:\S+ ){1,3}?)(?:say|said|tell|told|mention|think|feel|suggest|recommend|propose|promise|commit|agree|owe|need|want|ask|raise|object|worr|concerned|blocked|stuck|waiting|work(?:ing)? on|do\b|doing|finish|get done|have\b|give|supposed)/i,
  /\b(my|your|their|his|her|(?:the )?\S+(?='s))(?:'s)? (?:\w+ )?(?:promises|commitments|action items|to-?dos|tasks|plate|next steps|blockers?|concerns?|objections?|strengths|weaknesses|needs|opinions?|views?)\b/i,
  /\b(?:did|does|has|can|could|will|would) (the (?:candidate|applicant|interviewee))\b(?!')/i,
  /\bblocking (\S+?)\W*$/i,
];

const SUBJECTS_BY_PHRASE: [RegExp, Subject][] = [
  [/^(?:i|me|my)\b/i, { kind: 'asker' }],
  [/^your?\b/i, { kind: 'addressee' }],
  [/^the (?:candidate|applicant|interviewee)\b/i, { kind: 'candidate' }],
  [/^(?:they|their|he|his|she|her|the (?:customer|client|prospect))\b/i, { kind: 'counterpart' }],
];

/** Returns whose words the question asks about, and the question without a role such as "the client". */
export function extractSubject(question: string): { subject: Subject | null; remainder: string } {
  const phrase = SUBJECT_PATTERNS.map(pattern => pattern.exec(question)?.[1]).find(Boolean) ?? '';
  const subject = SUBJECTS_BY_PHRASE.find(([pattern]) => pattern.test(phrase))?.[1];
  if (subject) {
    const isRole = /^the /i.test(phrase);
    return { subject, remainder: isRole ? question.replace(phrase.trim(), 'they') : question };
  }
  const stems = listStems(phrase).filter(stem => !GENERIC_STEMS.has(stem));
  return { subject: stems.length > 0 ? { kind: 'name', stems } : null, remainder: question };
}
