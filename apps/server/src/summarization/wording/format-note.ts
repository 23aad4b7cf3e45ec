import { WEEKDAYS } from '../cues/grammar-cues.js';
import { capitalizeText, parseNumber } from '../text/lexicon.js';
import { definePhrases, isListed } from '../text/phrases.js';
import { splitAfter } from '../text/sentence-boundaries.js';
import { createToken, joinTokens, type Token } from '../text/tokens.js';
import { removeDanglingWords } from './clean-speech.js';

const WRITTEN_FORMS: [spoken: RegExp, written: string][] = [
  [/\bcan not\b/g, 'cannot'],
  [/\b(has|have) got\b/g, '$1'],
  [/\bhas not got\b/g, 'does not have'],
  [/\bhave not got\b/g, 'do not have'],
  [/\bi\b/g, 'I'],
];

const UNITS = definePhrases(`one, two, three, four, five, six, seven, eight, nine`);
const TEENS = definePhrases(`
  ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`);
const TENS = /^(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)\b/;
const MULTIPLIERS = definePhrases(`hundred, thousand`);

/** Renders tokens as a note: written forms, digits from 10 up, sentence case, no full stop. */
export function formatNote(tokens: Token[]): string {
  const words = convertNumbers(removeDanglingWords(tokens)).map(token =>
    isListed(token, WEEKDAYS) ? { ...token, text: capitalizeText(token.text) } : token
  );
  return capitalizeText(
    WRITTEN_FORMS.reduce(
      (text, [spoken, written]) => text.replaceAll(spoken, written),
      joinTokens(words)
    )
  );
}

function convertNumbers(tokens: Token[]): Token[] {
  const runs = splitAfter(tokens, (_token, index) => !continuesNumber(tokens, index));
  return runs.flatMap((run, index) => {
    // Adjacent numbers are a time, a year or a price ("nine thirty"), and stay as spoken.
    const isAdjacent = [runs[index - 1]?.at(-1), runs[index + 1]?.[0]].some(
      (neighbour, side) =>
        (isNumberWord(neighbour) || neighbour?.word === 'half') &&
        (side === 0 ? neighbour : run.at(-1))?.punctuation === ''
    );
    if (!isNumberWord(run.at(-1)) || isAdjacent || isListed(run[0], MULTIPLIERS)) return run;
    const value = parseNumber(joinTokens(run));
    const [next, afterNext] = runs.slice(index + 1, index + 3).flat();
    const isFigure =
      next?.word === 'percent' ||
      (next?.word === 'to' && isNumberWord(afterNext) && !isListed(afterNext, UNITS));
    if (value === null || (value < 10 && Number.isInteger(value) && !isFigure)) return run;
    return [createToken(value.toLocaleString('en-US'), 'NUM', run.at(-1)?.punctuation)];
  });
}

function isNumberWord(token: Token | undefined): boolean {
  const isTens = token?.tag === 'NUM' && TENS.test(token.word);
  return isTens || [UNITS, TEENS, MULTIPLIERS].some(words => isListed(token, words));
}

/** True when `tokens[index]` and the next token belong to one spoken number. */
function continuesNumber(tokens: Token[], index: number): boolean {
  const [previous, token, next, afterNext] = [-1, 0, 1, 2].map(offset => tokens[index + offset]);
  if (token?.punctuation !== '' || !next) return false;
  if (isConnector(previous, token, next) || isConnector(token, next, afterNext)) return true;
  if (isListed(next, MULTIPLIERS)) return isNumberWord(token) || token.word === 'a';
  if (isListed(token, MULTIPLIERS)) return isNumberWord(next);
  return TENS.test(token.word) && !token.word.includes('-') && isListed(next, UNITS);
}

function isConnector(left: Token | undefined, token: Token, right: Token | undefined): boolean {
  if (token.word === 'point') return isNumberWord(left) && isListed(right, UNITS);
  return token.word === 'and' && isListed(left, MULTIPLIERS) && isNumberWord(right);
}
