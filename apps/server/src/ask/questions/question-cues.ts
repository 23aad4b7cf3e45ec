import { stemWord } from '../../retrieval/text/stems.js';
import { parseWordList } from '../../retrieval/text/word-lists.js';
import type { ConversationType } from '../../summarization/conversation-types.js';
import type { Intent } from './query.types.js';

/** In each list of cues, the first match wins. */
export const INTENT_CUES: [Intent, RegExp][] = [
  [
    'commitments',
    /\b(?:promis\w+|commit(?:ted|ments?)?|owes?|action (?:items?|points?)|to-?dos?|next steps?|follow-ups|(?:my|our|open|what|any) tasks|(?:agreed?|ha(?:ve|s)|needs?|supposed) to do|(?:i|he|she|they)(?:'d| would) do|(?<=\bi )agree to|on \S+ plate|due(?! to\b| diligence)|overdue)\b/gi,
  ],
  [
    'decisions',
    /\b(?:decid\w+|decisions?|agreed?|conclu(?:de|ded|sions?)|(?:settled?|land(?:ed)?) on|outcome|verdict)\b/gi,
  ],
  [
    'participants',
    /(?<=^who )(?:was (?:in|at|on|there|present)|attended|joined|took part in|spoke (?:in|at))\b|(?<=^(?:when|who) did (?:i|we) )(?:last )?(?:talk|speak|meet)(?! .*\babout\b| about\b)/gi,
  ],
  [
    'blockers',
    /\b(?:block(?:ed|ers?|ing)|stuck|impediments?|held up|waiting (?:on|for)(?=\W*$))\b/gi,
  ],
  [
    'concerns',
    /\b(?:concern(?:s|ed)?|worr(?:y|ied|ies)|object(?:ed|ions?| to)|push(?:ed)? ?back|hesitant|reservations|red flags?|weakness(?:es)?)\b/gi,
  ],
  ['strengths', /\b(?:strengths?|strong points|signals)\b/gi],
  ['feedback', /\bfeedback\b/gi],
  [
    'needs',
    /\b(?:(?:needs?|wants?|ask(?:ed|ing)? for|looking for)(?=\W*$| from\b)|requirements|pain points?)\b/gi,
  ],
  ['plans', /\b(?:working on|(?<=\b(?:is|are|am) \w+ )doing(?=\W*$| today))/gi],
  [
    'progress',
    /(?<=\bdid \w+ )(?:do|get done|finish|work on)(?=\W*$| yesterday| last| this| on )/gi,
  ],
  [
    'summary',
    /\b(?:summar\w+|recap|overview|sum (?:\w+ )?up|catch me up|tl;?dr|(?:key|main) (?:points|topics)|takeaways?|highlights|gist|what happened|what did i miss|how did (?=\S+ go\W*$|.{1,40}(?:call|meeting|interview|stand-?up|one-(?:to|on)-one)(?: with .{1,40})? go\b)|(?<=^what (?:was|is) .{1,60} )about(?=\W*$))/gi,
  ],
];

/** `null` stands for a conversation of any type. */
export const CONTEXT_TYPE_CUES: [ConversationType | null, RegExp][] = [
  ['standup', /\bstand-?ups?\b/i],
  ['one_on_one', /\b(?:one[- ](?:to|on)[- ]ones?|1[:-]1s?|1-on-1s?)\b/i],
  ['sales_call', /\bsales calls?\b/i],
  ['interview', /\binterviews?(?=\W*$| with\b| about\b)/i],
  [null, /(?<!\bto |\bon |-)\b(?:meeting|call|conversation|recording|context|space|chat)s?\b/i],
];

/** Words about speaking, which say nothing about the topic. */
export const SPEECH_WORDS =
  /\b(?:say|says|said|tell|told|summar\w+|talk(?:ed|ing)?|discuss\w*|mention\w*|think|thoughts?|feel|opinions?|views? (?:on|of)|suggest\w*|recommend\w*|propose[ds]?|describe|explain\w*|concerning|regarding|remind me|know|(?:latest|news|updates?|status) (?:on|of|with))\b/gi;

export const LATEST_CONVERSATION =
  /\b(?:last|latest|most recent)(?= (?:\S+ )?(?:meeting|call|conversation|recording|stand-?up|interview|one[- ](?:to|on)|1[:-]))/i;

/** Words that a paraphrase replaces freely. They help to rank, and are no evidence. */
export const GENERIC_STEMS = new Set(
  parseWordList(`
    get go come make take give put use want need like look see try keep bring turn end happen work
    handle thing stuff way kind sort type lot bit idea new good bad well likely actually finally
    exactly currently moment far long soon often old big time date day one first last next back away
    able going group team member groupmate person whole mainly specific detail name called reason
    cause run plan expect set certain various related different process presentation attitude advise
    introduce consider effect affect alone better poor pick choose today`).map(stemWord)
);

export const SMALL_TALK_WORDS = new Set(
  parseWordList(`
    hi hello hey hiya morning afternoon evening night bye goodbye thanks thank thx cheers great good
    nice cool perfect awesome lovely fine sure sorry welcome lol haha sounds got see later soon
    worries problem going things well done congrats happy weekend day lunch coffee free busy there
    minute sec today tomorrow lot yep nope work job alright right hope talk`)
);
