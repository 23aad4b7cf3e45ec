import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Composer } from '../../design';

interface AskComposerProps {
  contextId: string;
}

export function AskComposer({ contextId }: AskComposerProps): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  function openAsk(question: string): void {
    setText('');
    navigation.navigate('Ask', { scope: 'context', scopeId: contextId, question });
  }

  return (
    <Composer
      placeholder="Ask about this"
      sendLabel="Ask"
      value={text}
      onChangeText={setText}
      onSend={openAsk}
    />
  );
}
