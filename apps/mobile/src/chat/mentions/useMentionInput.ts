import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { matchesName } from '../nameSearch';
import type { MentionTarget } from './mentionTargets';
import { completeMention, findMentionQuery } from './mentionText';

interface MentionInput {
  inputProps: Pick<TextInputProps, 'onSelectionChange'> & { ref: RefObject<TextInput | null> };
  /** The targets that match the "@" being typed at the caret. */
  suggestions: MentionTarget[];
  startMention: () => void;
  selectTarget: (target: MentionTarget) => void;
}

export function useMentionInput(
  text: string,
  setText: (text: string) => void,
  targets: readonly MentionTarget[]
): MentionInput {
  const ref = useRef<TextInput>(null);
  const [selectionEnd, setSelectionEnd] = useState(Infinity);
  const caretIndex = Math.min(selectionEnd, text.length);
  const query = findMentionQuery(text, caretIndex);

  function replaceText(nextText: string): void {
    setText(nextText);
    setSelectionEnd(caretIndex + nextText.length - text.length);
    ref.current?.focus();
  }

  return {
    inputProps: {
      ref,
      onSelectionChange: event => setSelectionEnd(event.nativeEvent.selection.end),
    },
    suggestions: targets.filter(
      ({ name, member }) =>
        query && matchesName(query.text, [name, member.displayName, member.handle])
    ),
    startMention() {
      const textBeforeCaret = text.slice(0, caretIndex).replace(/\S$/, '$& ');
      replaceText(`${textBeforeCaret}@${text.slice(caretIndex)}`);
    },
    selectTarget(target) {
      if (query) replaceText(completeMention(text, query, target));
    },
  };
}
