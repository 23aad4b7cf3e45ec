import type { Excerpt } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import type { Query } from '../questions/query.types.js';
import { hasMoneyAmount } from '../values/quantities.js';
import { listSpeakerStems } from './speaker-matching.js';

const PRICE_STEMS = listStems('price cost charge');

/** Returns the stems by which each segment can match the query, by segment index. */
export function collectStemsByIndex(excerpt: Excerpt, query: Query): Map<number, Set<string>> {
  const speakerStems = listSpeakerStems(excerpt);
  return new Map(
    excerpt.segments.map(({ id, index, text }) => {
      // A point adds its words to its segment, except the names that replaced "I" and "you".
      const pointStems = excerpt.points
        .filter(point => point.sourceSegmentId === id)
        .flatMap(point => listStems(point.text))
        .filter(stem => !speakerStems.includes(stem));
      return [
        index,
        new Set([...listStems(text), ...pointStems, ...listImpliedStems(text, query)]),
      ];
    })
  );
}

/** People state a price without calling it one. Any amount can answer a bare "What's the price?". */
export function listImpliedStems(text: string, { answerType, terms }: Query): string[] {
  const topicTerms = terms.filter(({ role }) => role === 'topic' || role === 'focus');
  const asksForAnyPrice =
    answerType === 'price' && topicTerms.every(term => PRICE_STEMS.includes(term.stem));
  return asksForAnyPrice && hasMoneyAmount(text) ? topicTerms.map(term => term.stem) : [];
}
