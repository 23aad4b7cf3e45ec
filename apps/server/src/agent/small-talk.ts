/** Words of greetings, thanks and acknowledgements. None of them names a subject to look up. */
const SMALL_TALK_WORDS = new Set(
  `hi hello hey hiya yo morning afternoon evening night bye goodbye later soon tomorrow today
  thanks thank thx ty cheers welcome please sorry congrats congratulations appreciate appreciated
  ok okay k yes yeah yep yup no nope sure right fine alright agreed noted done got gotcha
  good great nice cool perfect awesome amazing brilliant lovely excellent happy well better
  lol haha hah hmm oh ah wow oops worries problem np sounds makes sense works
  how hows s m re ll ve are is am was were be been do doing going will have had
  can could hope see talk chat catch feeling free busy around available there here up still
  i me you u your we it that this all everyone team folks things everything
  a the so very much lot too and for to just now again
  day week weekend holiday birthday minute moment sec second quick question`.split(/\s+/)
);

/** Tells whether `text` holds only small-talk words, emoji and the words of `names`. */
export function isSmallTalk(text: string, names: string[]): boolean {
  const nameWords = names.flatMap(splitWords);
  const words = splitWords(text.replace(/\bwhat['’]?s (up|new)\b/gi, ''));
  return words.every(word => SMALL_TALK_WORDS.has(word) || nameWords.includes(word));
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}
