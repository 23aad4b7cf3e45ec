import type { ExcerptPoint, PointFilter } from '../../retrieval/retrieval.types.js';
import type { Intent } from '../questions/query.types.js';

/** The points that answer each intent. */
export const POINT_FILTERS: Record<Intent, PointFilter | null> = {
  lookup: null,
  commitments: { kinds: ['commitment'], sections: [] },
  decisions: { kinds: ['decision'], sections: [] },
  blockers: { kinds: [], sections: ['blockers'] },
  concerns: { kinds: [], sections: ['concerns', 'objections'] },
  needs: { kinds: [], sections: ['needs'] },
  strengths: { kinds: [], sections: ['signals'] },
  feedback: { kinds: [], sections: ['feedback'] },
  progress: { kinds: [], sections: ['yesterday'] },
  plans: { kinds: [], sections: ['today'] },
  participants: { kinds: ['summary'], sections: [] },
  summary: { kinds: ['summary', 'decision', 'commitment'], sections: [] },
};

/** How people voice each intent. These find the segments that did not become a point. */
export const SPOKEN_CUES: Partial<Record<Intent, RegExp>> = {
  commitments: /\b(?:(?:i|we)(?:['’]ll| will| promise)|(?:i['’]m|i am) going to|due|deadline)\b/i,
  decisions:
    /\b(?:decided (?:to|on|that)|decision is|agreed (?:to|on|that)|settled on|go(?:ing)? with|from now on)\b/i,
  blockers: /(?<!\b(?:no|not|any|nothing) )\b(?:block(?:ed|ers?|ing)|stuck|waiting (?:on|for))\b/i,
  concerns:
    /(?<!\b(?:no|not|any) )\b(?:concern\w*|worr\w+|afraid|nervous|risk\w*|too (?:high|much|expensive|slow))\b/i,
  needs: /\b(?:needs?|wants?|must|looking for|requir\w+)\b/i,
  feedback: /\bfeedback\b/i,
  plans: /\bworking on\b/i,
};

/** The words that retrieve the passages with those cues. */
export const CUE_WORDS: Partial<Record<Intent, string>> = {
  decisions: 'decided settled',
  blockers: 'blocked blocker stuck waiting',
  concerns: 'concerned worried',
  needs: 'need',
};

export function matchesIntent(point: ExcerptPoint, intent: Intent): boolean {
  const { kinds = [], sections = [] } = POINT_FILTERS[intent] ?? {};
  return kinds.includes(point.kind) || (point.section !== null && sections.includes(point.section));
}
