/** Splits a list that is written as words separated by whitespace. */
export function parseWordList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Splits a list that is written as comma-separated groups of words. */
export function parseWordGroups(list: string): string[][] {
  return list.split(',').map(parseWordList);
}

export const STOP_WORDS = new Set(
  parseWordList(`
    a about above after again all also am an and another any anybody anyone anything are around as at
    be because been before being between both but by can cannot could did do does doing down during
    each either else er erm even ever every everybody everyone everything for from had has have
    having he her here hers herself him himself his hmm how i if in into is it its itself just let
    many me might mine mm more most much must my myself no nor not now of off oh ok okay on once
    only onto or other our ours ourselves out over own please quite really shall she should so some
    somebody someone something still such than that the their theirs them themselves then there
    these they this those through to too toward towards uh um under until up upon us very was we
    were what whats when where whether which while who whom whose why will with within without
    would yeah yes yet you your yours yourself`)
);

/** Each group is a base form, then the forms that a suffix stemmer cannot reduce to it. */
export const IRREGULAR_FORMS = parseWordGroups(`
  begin began begun, break broke broken, bring brought, build built, buy bought, catch caught,
  child children, choose chose chosen choice, come came, deal dealt, decide decision decisions,
  deliver delivery deliveries, draw drew drawn, drive drove driven, eat ate eaten, fail failure,
  fall fell fallen, feel felt, find found, fly flew flown, forget forgot forgotten,
  freeze froze frozen, get got gotten, give gave given, go went gone goes, grow grew grown growth,
  hear heard, hide hid hidden, hold held, keep kept, know knew known, lead led, lend lent,
  lose lost loss, make made, mean meant, meet met, pay paid, person people, rebuild rebuilt,
  rewrite rewrote rewritten, ring rang, rise rose risen, run ran, say said, see saw seen,
  sell sold, send sent, speak spoke spoken, spend spent, steal stole stolen, take took taken,
  teach taught, tell told, think thought, throw threw thrown, understand understood, win won,
  write wrote written, big bigger biggest, large larger largest, small smaller smallest,
  cheap cheaper cheapest, high higher highest, low lower lowest, fast faster fastest,
  slow slower slowest, long longer longest, early earlier earliest, easy easier easiest,
  color colour colours, favorite favourite, license licence licences, center centre,
  behavior behaviour, program programme, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight,
  9 nine, 10 ten, 11 eleven, 12 twelve, 15 fifteen, 20 twenty, 30 thirty, 40 forty, 50 fifty`);
