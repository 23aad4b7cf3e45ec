import { STOP_WORDS } from '../../retrieval/text/word-lists.js';
import { listWords } from '../../retrieval/text/words.js';
import { SMALL_TALK_WORDS } from './question-cues.js';

const QUESTION_OPENING =
  /^\W*(?:wh(?:at|en|ere|ich|o|ose|y)|how|(?:is|are|was|were|do|does|did|can|could|has|have|will|would|should) (?:i|you|we|they|he|she|it|the|there|any\w*)|tell me|remind me|summar\w+|recap|list|show me|any (?:news|updates?))\b/i;
const ADDRESS =
  /(?<=^\W*(?:[Hh]i|[Hh]ey|[Hh]ello|[Tt]hanks|(?:[Gg]ood )?[Mm]orning),? |, )\p{Lu}\p{Ll}+/gu;
const PLEASANTRY = /\bhow(?:['’]s| is| are| was| have)\b|\bwhat['’]?s up\b/gi;
const INTERROGATIVE = /\b(?:wh(?:at|en|ere|ich|o|y)|how)\b|\banything else\b/i;

/** True for greetings, thanks and acknowledgements, with or without a question mark. */
export function isSmallTalk(text: string): boolean {
  const remainder = text.replace(ADDRESS, '').replace(PLEASANTRY, '');
  return (
    !INTERROGATIVE.test(remainder) &&
    listWords(remainder).every(word => STOP_WORDS.has(word) || SMALL_TALK_WORDS.has(word))
  );
}

export function isQuestion(text: string): boolean {
  return !isSmallTalk(text) && (/[?？؟]/.test(text) || QUESTION_OPENING.test(text));
}
