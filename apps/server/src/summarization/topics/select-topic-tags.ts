import type { SummaryInput } from '../summarization.types.js';
import { containsWholeWords } from '../text/whole-words.js';

const MAX_SUGGESTED_TAG_COUNT = 4;
const MAX_SUGGESTED_TAG_LENGTH = 40;

/** Returns every candidate topic that was spoken, then the best `suggestions` that add to them. */
export function selectTopicTags(
  { segments, candidateTopics }: Pick<SummaryInput, 'segments' | 'candidateTopics'>,
  suggestions: string[]
): string[] {
  const transcript = segments.map(segment => segment.text).join(' ');
  const tags = [
    ...candidateTopics.filter(topic => containsWholeWords(transcript, topic)),
    ...suggestions
      .filter(tag => tag !== '' && tag.length <= MAX_SUGGESTED_TAG_LENGTH)
      .slice(0, MAX_SUGGESTED_TAG_COUNT),
  ];
  return tags.filter(
    (tag, index) => !tags.slice(0, index).some(earlierTag => containsWholeWords(earlierTag, tag))
  );
}
