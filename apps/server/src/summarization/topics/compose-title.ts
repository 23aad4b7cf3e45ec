import { MAX_TITLE_LENGTH, type ConversationType } from '../conversation-types.js';
import { EVENT_NOUNS, JOB_NOUNS, WEAK_MODIFIERS } from '../cues/topic-cues.js';
import { TYPE_CUES } from '../cues/type-cues.js';
import { getName } from '../text/addressees.js';
import type { Conversation } from '../text/conversation.js';
import { capitalizeText } from '../text/lexicon.js';
import { findNounPhrases } from '../text/noun-phrases.js';
import { hasPhrase, isListed, type PhraseSet } from '../text/phrases.js';
import { findMostFrequent } from '../text/statistics.js';
import { joinTokens, type Token } from '../text/tokens.js';
import type { KeyPhrase } from './key-phrases.js';
import { OPENING_SENTENCE_COUNT } from './topic-mentions.js';

interface TitleSources {
  conversation: Conversation;
  keyPhrases: KeyPhrase[];
  capturingSpeaker: string | null;
}

/** About what one row of the conversation list shows. */
const TARGET_TITLE_LENGTH = 40;
const MIN_SERVICE_CUE_COUNT = 2;

const COMPOSER_BY_TYPE: Record<ConversationType, (sources: TitleSources) => string> = {
  standup: composeStandupTitle,
  interview: composeInterviewTitle,
  one_on_one: composeOneOnOneTitle,
  sales_call: composeSalesTitle,
  meeting: ({ conversation, keyPhrases }) =>
    joinTokens(findOpeningPhrase(conversation, EVENT_NOUNS)) ||
    composeTopicTitle(keyPhrases, 'Meeting'),
  other: composeOtherTitle,
};

export function composeTitle(type: ConversationType, sources: TitleSources): string {
  return capitalizeText(COMPOSER_BY_TYPE[type](sources)).slice(0, MAX_TITLE_LENGTH);
}

function composeStandupTitle({ conversation, keyPhrases }: TitleSources): string {
  const name = joinTokens(findOpeningPhrase(conversation, TYPE_CUES.standupName)) || 'Standup';
  return appendTopics(name, keyPhrases);
}

function composeInterviewTitle({ conversation, keyPhrases }: TitleSources): string {
  const role = joinTokens(
    findOpeningPhrase(conversation, JOB_NOUNS, OPENING_SENTENCE_COUNT).slice(0, -1)
  );
  const suffix = describeCounterpart(conversation, conversation.mainQuestioner);
  if (role) return `${role} interview${suffix}`;
  return suffix ? `Interview${suffix}` : appendTopics('Interview', keyPhrases);
}

function composeOneOnOneTitle({
  conversation,
  keyPhrases,
  capturingSpeaker,
}: TitleSources): string {
  const suffix = describeCounterpart(conversation, capturingSpeaker ?? conversation.mainQuestioner);
  const [topic] = keyPhrases;
  const isMainSubject = topic && topic.lemmas.length > 1 && topic.mentionCount > 1;
  return suffix && isMainSubject
    ? topic.text + suffix
    : appendTopics(`One-to-one${suffix}`, keyPhrases);
}

function composeSalesTitle({ conversation, keyPhrases, capturingSpeaker }: TitleSources): string {
  // A name spoken in passing is as likely to be a competitor or a misheard word as the customer.
  const company = keyPhrases.find(
    ({ isProperName, mentionCount, isInOpening }, rank) =>
      isProperName && (mentionCount > 1 || (rank === 0 && isInOpening))
  )?.text;
  const subjects = keyPhrases.filter(phrase => !phrase.isProperName);
  if (company) return `${company} ${listTopics(subjects, `${company} `) || 'sales call'}`;
  const suffix = describeCounterpart(conversation, capturingSpeaker ?? conversation.mainQuestioner);
  return appendTopics(suffix ? `Call${suffix}` : 'Sales call', keyPhrases);
}

function composeOtherTitle({ conversation, keyPhrases }: TitleSources): string {
  if (conversation.nameBySpeaker.size === 1) return composeTopicTitle(keyPhrases, 'Quick note');
  const serviceCueCount = conversation.sentences.filter(({ tokens }) =>
    hasPhrase(tokens, TYPE_CUES.serviceCall)
  ).length;
  return serviceCueCount >= MIN_SERVICE_CUE_COUNT
    ? appendTopics('Service call', keyPhrases.slice(0, 1))
    : composeTopicTitle(keyPhrases, 'Conversation');
}

function composeTopicTitle(keyPhrases: KeyPhrase[], fallbackName: string): string {
  const topics = listTopics(keyPhrases, '');
  return topics.includes(' ') ? topics : appendTopics(fallbackName, keyPhrases);
}

function appendTopics(name: string, keyPhrases: KeyPhrase[]): string {
  const topics = listTopics(keyPhrases, `${name}: `);
  return topics ? `${name}: ${topics}` : name;
}

/** Returns " with Dana" for the main speaker other than `host`, or nothing when anonymous. */
function describeCounterpart(conversation: Conversation, host: string | null): string {
  const speakers = conversation.sentences.map(({ speaker }) => speaker);
  const name = getName(
    conversation,
    findMostFrequent(speakers.filter(speaker => speaker !== host))
  );
  return name ? ` with ${name}` : '';
}

/** Finds a modified noun such as "platform standup" among the opening sentences. */
function findOpeningPhrase(
  { sentences }: Conversation,
  heads: PhraseSet,
  sentenceCount = OPENING_SENTENCE_COUNT / 2
): Token[] {
  const phrases = sentences
    .slice(0, sentenceCount)
    .flatMap(({ tokens }) => findNounPhrases(tokens))
    .filter(({ head }) => isListed(head, heads))
    .map(({ tokens }) => tokens.filter(token => !isListed(token, WEAK_MODIFIERS)));
  return phrases.find(tokens => tokens.length > 1) ?? [];
}

/** Names the top two topics that `fixedText` lacks, or one if the title would get too long. */
function listTopics(keyPhrases: KeyPhrase[], fixedText: string): string {
  const topics = keyPhrases
    .map(({ text }) => text)
    .filter(text => !fixedText.toLowerCase().includes(text.toLowerCase()));
  const pair = topics.slice(0, 2).join(' and ');
  return fixedText.length + pair.length <= TARGET_TITLE_LENGTH ? pair : (topics[0] ?? '');
}
