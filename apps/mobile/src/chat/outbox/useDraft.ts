import { useEffect, useState } from 'react';

import { useCurrentUser } from '../../auth/signedInScope';
import { useDependencies, useServices } from '../../state/hooks';

/** The composer's text, which survives leaving the chat and restarting the app. */
export function useDraft(chatId: string): [text: string, setText: (text: string) => void] {
  const { id: userId } = useCurrentUser();
  const { outbox } = useServices();
  const { reportError } = useDependencies();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    outbox
      .readDraft(userId, chatId)
      .then(storedText => setText(typedText => typedText ?? storedText), reportError);
  }, [chatId, outbox, reportError, userId]);

  function changeText(nextText: string): void {
    setText(nextText);
    outbox.writeDraft(userId, chatId, nextText).catch(reportError);
  }

  return [text ?? '', changeText];
}
