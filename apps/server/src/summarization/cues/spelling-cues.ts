export const HESITATIONS = new Set('um umm uh uhh uhm er erm ah eh mm mmm hm hmm'.split(' '));

export const EXPANSION_BY_WORD = new Map([
  ["can't", 'can not'],
  ['cannot', 'can not'],
  ["won't", 'will not'],
  ["shan't", 'shall not'],
  ["ain't", 'is not'],
  ["let's", 'let us'],
  ['gonna', 'going to'],
  ['wanna', 'want to'],
  ['gotta', 'got to'],
  ['hafta', 'have to'],
  ['kinda', 'kind of'],
  ['sorta', 'sort of'],
  ['lemme', 'let me'],
  ['dunno', 'do not know'],
  ['cuz', 'because'],
  ["'cause", 'because'],
  ['ok', 'okay'],
  ["'kay", 'okay'],
  ['alright', 'all right'],
]);

export const EXPANSION_BY_SUFFIX = new Map([
  ["n't", 'not'],
  ["'ll", 'will'],
  ["'re", 'are'],
  ["'ve", 'have'],
  ["'m", 'am'],
  ["'d", 'would'],
]);

/** In these, "'s" is a verb and never a possessive. */
export const PRONOUN_CONTRACTIONS = new Set(
  "it's that's there's here's he's she's what's who's where's how's".split(' ')
);

export const IRREGULAR_PARTICIPLES = new Set(
  'got gotta been had said taken gone seen told sent forgotten'.split(' ')
);
