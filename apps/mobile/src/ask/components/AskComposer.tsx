import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Composer } from '../../design';

export const MAX_QUESTION_LENGTH = 1000;

const PLACEHOLDERS = { context: 'Ask about this', space: 'Ask this Space' };

interface AskComposerProps {
  scope: keyof typeof PLACEHOLDERS;
  scopeId: string;
}

/** The question field on a context's or a Space's own screen. It opens Ask. */
export function AskComposer({ scope, scopeId }: AskComposerProps): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  function openAsk(question: string): void {
    setText('');
    navigation.navigate('Ask', { scope, scopeId, question });
  }

  return (
    <Composer
      placeholder={PLACEHOLDERS[scope]}
      sendLabel="Ask"
      maxLength={MAX_QUESTION_LENGTH}
      value={text}
      onChangeText={setText}
      onSend={openAsk}
    />
  );
}
