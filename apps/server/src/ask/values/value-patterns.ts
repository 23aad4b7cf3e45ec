import { MONTH, WEEKDAY } from '../questions/date-phrases.js';

const HOUR_WORD = '(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)';
const NUMBER_WORD = `(?:${HOUR_WORD}|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion|dozen|half|zero)`;
const DIGITS = String.raw`[$€£]?\d+(?:[.,:]\d+)*[km%]?`;
const NUMBER = `(?:${DIGITS}|${NUMBER_WORD}|one(?= (?:point|hundred|thousand|million|percent)))(?:[ -](?:(?:and a|and|point) )?(?:${NUMBER_WORD}|one)\\b)*`;
const FRACTION = 'a (?:third|quarter|fifth)';
const TIME_UNIT =
  '(?:(?:milli)?second|minute|hour|day|night|week|fortnight|month|quarter|year|sprint)';
const DURATION = `(?:${NUMBER}|(?:half )?an?|one|a few|a couple of)[ -](?:working |business |full |whole |more )?${TIME_UNIT}s?`;
const ORDINAL = String.raw`(?:\d{1,2}(?:st|nd|rd|th)|(?:twenty-|thirty-)?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\w+teen|\w+tie)th))`;
const DAY_PART = '(?:morning|afternoon|evening|night)';
const HOUR = String.raw`(?:(?:half|quarter) (?:past |to )?)?(?:${HOUR_WORD}|one|\d{1,2}(?::\d\d)?)(?: (?:fifteen|thirty|forty-five))?`;
const CLOCK_TIME = `(?:at|by|till|until) (?:${HOUR}|noon|midnight|lunch(?:time)?)(?: ?[ap]m| o'clock)?(?![ -](?:percent|point|${NUMBER_WORD}|${TIME_UNIT}))|${HOUR}(?: ?[ap]m| o'clock)|half (?:past )?${HOUR_WORD}`;
const DATE = [
  `(?:(?:next|last|this) )?(?:${WEEKDAY}s?|tomorrow|tonight|(?<=\\w,? )(?:today|yesterday)(?! i\\b| we\\b))(?: ${DAY_PART})?(?: (?:${CLOCK_TIME}))?`,
  String.raw`(?:(?:${ORDINAL}|\d{1,2}|end|start|middle) (?:of )?)?(?!(?<!(?:in|of|for|by|until|\d) )may\b(?! \d))${MONTH}(?: (?:the )?(?:${ORDINAL}|\d{1,4}))?`,
  `(?:next|last|this|end of(?: the)?) (?:${TIME_UNIT}|${DAY_PART}|weekend)`,
  `(?<=(?:on|by|of|from|until|till|for|is|'s|\\.) |^)the ${ORDINAL}(?! (?!of|at|and|then)\\w)`,
  `(?:in|within|after) ${DURATION}|${DURATION} ago|spring|summer|autumn|winter|christmas|easter|q[1-4]`,
  CLOCK_TIME,
].join('|');

export const NUMBER_PATTERN = compilePattern(`${NUMBER}|${FRACTION}`);
export const MONEY_PATTERN = compilePattern(
  `(?=[$€£]|[\\d.]+k)${NUMBER}|${NUMBER} (?:dollar|pound|euro|quid|buck|grand|pence|cent)s?`
);
export const PERCENTAGE_PATTERN = compilePattern(String.raw`[\d.]+%|${NUMBER} per ?cent`);
export const RATIO_PATTERN = compilePattern(
  String.raw`(?:one(?: \w+)?|${NUMBER}) (?:in|out of) ${NUMBER}(?![ -]${TIME_UNIT})|${FRACTION}|(?<!and a )half(?! an? | past| ${HOUR_WORD})`
);
export const DURATION_PATTERN = compilePattern(`${DURATION}|daily|weekly|monthly|every \\w+`);
export const DATE_PATTERN = compilePattern(DATE);
export const CLOCK_TIME_PATTERN = compilePattern(CLOCK_TIME);
export const SELF_ASSIGNMENT_PATTERN = compilePattern(String.raw`i(?:['’]ll| will|['’]m \w+ing)`);
export const REASON_PATTERN = compilePattern(
  "because|since|due to|caused|reason|that's why|(?<=, )so|turn(?:s|ed) out"
);

function compilePattern(source: string): RegExp {
  return new RegExp(String.raw`(?<!\w)(?:${source})(?!\w)`, 'gi');
}
