import { SYNONYM_WEIGHT } from '../../retrieval/retrieval.constants.js';
import type { Excerpt } from '../../retrieval/retrieval.types.js';
import { listStems } from '../../retrieval/text/stems.js';
import { listSynonyms } from '../../retrieval/text/synonyms.js';
import { measureRarity } from '../../retrieval/text/word-vectors.js';
import type { QueryTerm } from '../questions/query.types.js';
import { collectStemsByIndex } from './segment-stems.js';
import type { SelectionInput } from './selection.types.js';
import {
  listNamedSpeakers,
  listSpeakerStems,
  listSubjectSpeakers,
  namesSpeaker,
} from './speaker-matching.js';

export interface MatchedTerm extends QueryTerm {
  weight: number;
  /** True when the title, a tag, the Space or a speaker's name holds the term. */
  isLabel: boolean;
  isSpeakerName: boolean;
  /** By ascending segment index: 1 for the word, `SYNONYM_WEIGHT` for a synonym. */
  strengths: Map<number, number>;
}

/** Where the terms of a query occur in one excerpt. */
export interface MatchedExcerpt {
  excerpt: Excerpt;
  terms: MatchedTerm[];
  /** The terms that an answer must be about: no generic words, and no names that label the context. */
  topicTerms: MatchedTerm[];
  /** The speakers whose words the question asks about. */
  subjectSpeakerIds: string[];
  /** The speakers that the question names in any role. */
  namedSpeakerIds: string[];
  /** The stems of all speakers' names. */
  speakerStems: string[];
  /** The stems of each segment and of its points, by segment index. */
  stemsByIndex: Map<number, Set<string>>;
}

const ROLE_WEIGHTS: Record<QueryTerm['role'], number> = {
  name: 1,
  focus: 1,
  topic: 1,
  generic: 0.3,
};

const LONG_EXCERPT_SEGMENT_COUNT = 100;

/** Matches each excerpt, and drops those that lack every name in the question. */
export function matchExcerpts(input: SelectionInput): MatchedExcerpt[] {
  return input.excerpts
    .map(excerpt => matchExcerpt(excerpt, input))
    .filter(({ terms }) => {
      const names = terms.filter(term => term.role === 'name');
      return names.length === 0 || names.some(term => term.isLabel || term.strengths.size > 0);
    });
}

/** Returns the weighted mean of `getCredit` over `terms`, from 0 to 1. */
export function measureCoverage(
  terms: MatchedTerm[],
  getCredit: (term: MatchedTerm) => number
): number {
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  const matchedWeight = terms.reduce((sum, term) => sum + term.weight * getCredit(term), 0);
  return totalWeight > 0 ? matchedWeight / totalWeight : 0;
}

export function measureRangeCoverage(
  terms: MatchedTerm[],
  firstIndex: number,
  lastIndex: number
): number {
  return measureCoverage(terms, term => getStrength(term, firstIndex, lastIndex));
}

/** Returns the term's best match among the segments from `firstIndex` to `lastIndex`. */
export function getStrength(term: MatchedTerm, firstIndex: number, lastIndex = firstIndex): number {
  let strength = 0;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    strength = Math.max(strength, term.strengths.get(index) ?? 0);
  }
  return strength;
}

export function isLongExcerpt({ excerpt }: MatchedExcerpt): boolean {
  return (excerpt.segments.at(-1)?.index ?? 0) >= LONG_EXCERPT_SEGMENT_COUNT;
}

function matchExcerpt(
  excerpt: Excerpt,
  { query, access, idfByStem }: SelectionInput
): MatchedExcerpt {
  const { title, topicTags, spaceName, speakers } = excerpt;
  const titleStems = listStems([title, spaceName, ...topicTags].join(' '));
  const speakerStems = listSpeakerStems(excerpt);
  const stemsByIndex = collectStemsByIndex(excerpt, query);
  const terms = query.terms.map(({ stem, role }): MatchedTerm => {
    const isSpeakerName =
      speakerStems.includes(stem) && namesSpeaker({ stem, role }, query, excerpt);
    return {
      stem,
      role,
      weight: (idfByStem.get(stem) ?? 1) * measureRarity(stem) * ROLE_WEIGHTS[role],
      isLabel: isSpeakerName || titleStems.includes(stem),
      isSpeakerName,
      strengths: findStrengths(stem, stemsByIndex),
    };
  });
  const nameStems = terms.filter(term => term.isSpeakerName).map(term => term.stem);
  return {
    excerpt,
    terms,
    topicTerms: terms.filter(isTopicTerm),
    subjectSpeakerIds: listSubjectSpeakers(excerpt, query.subject, access).map(({ id }) => id),
    namedSpeakerIds: listNamedSpeakers(speakers, nameStems).map(({ id }) => id),
    speakerStems,
    stemsByIndex,
  };
}

function isTopicTerm({ role, isLabel, isSpeakerName }: MatchedTerm): boolean {
  return role !== 'generic' && !isSpeakerName && !(role === 'name' && isLabel);
}

function findStrengths(stem: string, stemsByIndex: Map<number, Set<string>>): Map<number, number> {
  const synonyms = listSynonyms(stem);
  const strengths = new Map<number, number>();
  for (const [index, stems] of stemsByIndex) {
    if (stems.has(stem)) strengths.set(index, 1);
    else if (synonyms.some(synonym => stems.has(synonym))) strengths.set(index, SYNONYM_WEIGHT);
  }
  return strengths;
}
