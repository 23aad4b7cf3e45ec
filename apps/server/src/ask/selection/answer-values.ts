import type { TextRange } from '../../retrieval/text/words.js';
import { MONTH, WEEKDAY } from '../questions/date-phrases.js';
import type { AnswerType } from '../questions/query.types.js';

const NUMBER_WORD =
  '(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion|dozen|half|zero)';
const DIGITS = String.raw`[$€£]?\d+(?:[.,:]\d+)*[km%]?`;
const NUMBER = `(?:${DIGITS}|${NUMBER_WORD}|one(?= (?:point|hundred|thousand|million|percent|(?:\\w+ )?in )))(?:[ -](?:(?:and a|and|point) )?(?:${NUMBER_WORD}|one)\\b)*`;
const TIME_UNIT =
  '(?:(?:milli)?second|minute|hour|day|night|week|fortnight|month|quarter|year|sprint)';
const DURATION = `(?:${NUMBER}|an?|one|a few|a couple of)[ -](?:working |business )?${TIME_UNIT}s?`;
const ORDINAL = String.raw`(?:\d{1,2}(?:st|nd|rd|th)|(?:twenty-|thirty-)?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\w+teen|\w+tie)th))`;
const DAY_PART = '(?:morning|afternoon|evening|night)';
const CLOCK_TIME = `(?:at|by|till|until) (?:${NUMBER}|one|noon|midnight|lunch(?:time)?)(?: ?[ap]m| o'clock)?(?! percent)`;
const DATE = [
  `(?:(?:next|last|this) )?(?:${WEEKDAY}s?|tomorrow|tonight|(?:today|yesterday)(?! i\\b| we\\b))(?: ${DAY_PART})?(?: ${CLOCK_TIME})?`,
  String.raw`(?:(?:${ORDINAL}|\d{1,2}|end|start|middle) (?:of )?)?(?!(?<!(?:in|of|for|by|until|\d) )may\b(?! \d))${MONTH}(?: (?:the )?(?:${ORDINAL}|\d{1,4}))?`,
  `(?:next|last|this|end of(?: the)?) (?:${TIME_UNIT}|${DAY_PART}|weekend)`,
  `(?<=(?:on|by|of|from|until|till|for|is|'s) )the ${ORDINAL}(?! (?!of|at|and|then)\\w)`,
  `(?:in|within|after) ${DURATION}|${DURATION} ago|spring|summer|autumn|winter|christmas|easter|q[1-4]`,
  CLOCK_TIME,
].join('|');

const PROPER_NOUN = /(?<=[\p{Ll},] )\p{Lu}\p{L}+|^\p{Lu}\p{L}{4,}(?=\.?$)/gu;

const VALUE_PATTERNS: Partial<Record<AnswerType, RegExp>> = {
  quantity: compileValuePattern(
    `${NUMBER}(?: (?:percent|dollars|euros|pounds|${TIME_UNIT}s?))?|a (?:third|quarter)`
  ),
  price: compileValuePattern(
    `${NUMBER}(?: (?:dollars|euros|pounds))?(?![ -](?:${NUMBER_WORD}|${TIME_UNIT}s?)\\b)`
  ),
  duration: compileValuePattern(`${DURATION}|daily|weekly|monthly|every \\w+`),
  date: compileValuePattern(DATE),
  reason: compileValuePattern(
    "because|since|due to|caused|reason|that's why|(?<=, )so|turn(?:s|ed) out"
  ),
  entity: PROPER_NOUN,
  person: PROPER_NOUN,
};

/** The types that a segment cannot answer without holding such a value. */
export const VALUE_TYPES: readonly AnswerType[] = ['quantity', 'price', 'duration', 'date'];

/** Returns the ranges of `text` that hold a value of the type, such as "Thursday night at ten". */
export function findAnswerValues(text: string, answerType: AnswerType): TextRange[] {
  const pattern = VALUE_PATTERNS[answerType];
  return [...(pattern ? text.matchAll(pattern) : [])].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function compileValuePattern(source: string): RegExp {
  return new RegExp(String.raw`(?<!\w)(?:${source})(?!\w)`, 'gi');
}
