import { ACTION_PREFIXES, RETRACTIONS } from '../cues/commitment-cues.js';
import * as cues from '../cues/decision-cues.js';
import { MODALS } from '../cues/grammar-cues.js';
import type { Conversation, Sentence } from '../text/conversation.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import {
  definePhrases,
  findPhrases,
  isListed,
  matchPhraseAt,
  removeSpans,
  skipPhrases,
} from '../text/phrases.js';
import { createToken, isVerb, type Token } from '../text/tokens.js';
import { isAnaphor, resolvePronoun } from '../wording/antecedents.js';
import { getDialogueParties, shiftPerspective } from '../wording/perspective.js';
import { condenseStatement, isInformative, resolveSubject } from '../wording/statements.js';

/** Without punctuation, these words before and after a formula set it off. */
const FORMULA_PREFIXES = definePhrases(`so, then, and, okay`);
const FORMULA_SUFFIXES = definePhrases(`then, we, let`);
const CONSEQUENCE_WORDS = definePhrases(`so, then`);
const ABILITY_MODALS = definePhrases(`can, could`);

/** Returns what `sentence` decides or proposes, or nothing when it only agrees. */
export function extractDecisionContent(conversation: Conversation, sentence: Sentence): Token[] {
  const spokenStatement = condenseStatement(conversation, removeFormulas(sentence.tokens));
  const statement = removeLead(spokenStatement);
  const isOpenQuestion = sentence.isQuestion && statement === spokenStatement;
  if (isOpenQuestion || !isInformative(statement)) return [];
  const firstObjectIndex = findNounPhrases(statement)[0]?.start ?? statement.length;
  return firstObjectIndex > 1 && isAnaphor(statement, 1) && statement[0]?.word !== 'do'
    ? resolvePronoun(conversation, sentence, statement, 1)
    : resolveSubject(conversation, sentence, statement);
}

/** A monologue is the speaker's own note, and stays in the first person. */
export function composeDecision(
  conversation: Conversation,
  sentence: Sentence,
  content: Token[]
): Token[] {
  const isMonologue = conversation.nameBySpeaker.size === 1;
  return shiftPerspective(content, isMonologue ? [] : getDialogueParties(conversation, sentence));
}

/** Removes set-off formulas such as "that is settled," and "scrap that,". */
function removeFormulas(tokens: Token[]): Token[] {
  const formulas = [cues.SETTLEMENTS, cues.AGREEMENTS, RETRACTIONS]
    .flatMap(phrases => findPhrases(tokens, phrases))
    .filter(({ start, end }) => {
      const previous = tokens[start - 1];
      const isOpened =
        !previous || previous.punctuation !== '' || isListed(previous, FORMULA_PREFIXES);
      const isClosed =
        tokens[end - 1]?.punctuation !== '' ||
        end === tokens.length ||
        isListed(tokens[end], FORMULA_SUFFIXES);
      return isOpened && isClosed;
    });
  return removeSpans(tokens, formulas);
}

/** Turns the past tense of "what if the shift ran later" into "the shift will run later". */
function rewriteHypothetical(clause: Token[]): Token[] {
  const verbIndex = clause.findIndex(isVerb);
  const verb = clause[verbIndex];
  if (!verb || isListed(verb, MODALS)) return clause;
  const auxiliary = verbIndex > 0 ? [createToken('will', 'AUX')] : [];
  return clause.toSpliced(verbIndex, 1, ...auxiliary, { ...verb, text: verb.lemma });
}

/** Turns "we will waive the fee" into "waive the fee". */
function removeLead(statement: Token[]): Token[] {
  const laterLead = findPhrases(statement, cues.DECISION_LEADS).find(
    ({ start }) =>
      isListed(statement[start - 1], CONSEQUENCE_WORDS) && statement[start - 2]?.word !== 'and'
  );
  const start = laterLead?.start ?? 0;
  const leadSets = [cues.DECISION_LEADS, cues.PROPOSAL_LEADS, cues.STATEMENT_LEADS];
  const length = Math.max(...leadSets.map(phrases => matchPhraseAt(statement, start, phrases)));
  if (length === 0) return statement;
  const action = statement.slice(skipPhrases(statement, start + length, ACTION_PREFIXES));
  if (statement[start + 1]?.word === 'if') return rewriteHypothetical(action);
  const lacksVerb = action[0]?.tag === 'ADP' && isListed(statement[start + length - 1], MODALS);
  if (lacksVerb) return [];
  if (action[0]?.tag === 'ADP' || action[0]?.word === 'be' || action[1]?.word === 'be')
    return statement;
  if (action[0]?.word !== 'not') return action;
  const statesInability = isListed(statement[start + 1], ABILITY_MODALS);
  return statesInability
    ? statement
    : [createToken('do', 'AUX'), ...(action[1]?.word === 'to' ? action.toSpliced(1, 1) : action)];
}
