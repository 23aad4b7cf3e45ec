import type { AnswerType } from './query.types.js';

const MONEY_NOUN =
  '(?:price|cost|budget|salary|wage|rent|fee|revenue|turnover|valuation|spend|money|cash|(?:day|daily|hourly|overtime) rate)s?';
const MONEY_VERB =
  '(?:cost|charg(?:e|ed|ing)|pay|paying|paid|earn|quoted?|spend|spent|invest(?:ed)?|worth)';
/** "What is the monthly", before the head of the noun phrase. */
const WHAT_OPENING = String.raw`^what(?:'s| is| was| are)? (?:(?!(?:about|d(?:id|o|oes)|with|to|of|on|in|for|is|are|was)\b)\S+ ){0,4}`;
/** What can follow the head of that noun phrase. */
const HEAD_END = String.raw`(?=\W*$| (?:d(?:id|o|oes)|is|are|was|were|will|would|ha(?:s|ve)|of|for|on|in|at|per|this|last|now)\b)`;

/** The first match wins. */
const ANSWER_TYPE_CUES: [AnswerType, RegExp][] = [
  // The date of the conversation answers this, and every answer states that date.
  ['any', /^when did \w+ (?:last )?(?:talk|discuss|mention|decide|agree|speak|meet)\b/i],
  // "Who is Ruben?" asks for a description, not for a name.
  ['any', /^[Ww]ho(?:'s| is| was)(?: \p{Lu}\p{Ll}+)+\W*$/u],
  [
    'any',
    /^(?:summar|recap|describe)|^what (?:\S+ ){1,5}(?:say|said|think|discuss(?:ed)?|decided?) (?:about|of|on)\b/i,
  ],
  [
    'duration',
    /\bhow (?:long|soon|often|frequent\w*|quickly|far back|much (?:time|notice|experience))\b/i,
  ],
  [
    'price',
    new RegExp(
      [
        String.raw`\bhow (?:expensive|much (?:is|was|are|were|${MONEY_NOUN}|.{1,60}\b${MONEY_VERB}))\b`,
        String.raw`^what (?:do|does|did|will|would|ha(?:s|ve)|is|are) .{1,60}\b${MONEY_VERB}(?: us| them| me)?${HEAD_END}`,
        `${WHAT_OPENING}${MONEY_NOUN}${HEAD_END}`,
      ].join('|'),
      'i'
    ),
  ],
  [
    'quantity',
    /\bhow (?:many|much|far|big|large|old|high|fast)\b|\bwhat (?:share|percent\w*|(?:pro)?portion)\b/i,
  ],
  ['time', /\bwhat time\b/i],
  [
    'date',
    /(?:^|[,.] |\b(?:by|until|since|and|so|know) )when\b(?! \w+ing\b)|\bwhen\W*$|\b(?:what|which) (?:date|day|month)\b|^what.{1,50}\b(?:date|deadline)\b/i,
  ],
  ['reason', /(?:^|[,.] |^(?:and|so) )why\b|\bhow come\b|\bwhat caused\b|\breasons?\b|\bcause\b/i],
  ['person', /(?:^|[,.] |^(?:and|by|to|with) )who(?:m|se)?\b/i],
  [
    'quantity',
    new RegExp(
      `${WHAT_OPENING}(?:rate|target|size|number|total|amount|estimate|margin|score|volume|commission)${HEAD_END}`,
      'i'
    ),
  ],
  ['name', /^what(?:'s| is| was| are| were) .*\b(?:names?|called)(?:\W*$| of\b)/i],
  ['entity', /(?:^|[,.] |^(?:and|in|at|to|from) )(?:which|where)\b/i],
];

/** Returns the kind of value that a typed or spoken question asks for. */
export function detectAnswerType(question: string): AnswerType {
  return ANSWER_TYPE_CUES.find(([, pattern]) => pattern.test(question))?.[0] ?? 'any';
}
