import { useSubmission, useToast } from '../../design';
import { useAppDispatch } from '../../state/hooks';
import { loadOlderMessages } from './historyThunks';

interface OlderMessages {
  isLoadingOlder: boolean;
  /** Does nothing while a page is loading. */
  loadOlder: () => void;
}

export function useOlderMessages(chatId: string): OlderMessages {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isSubmitting, submit } = useSubmission();

  function loadOlder(): void {
    submit(() => dispatch(loadOlderMessages(chatId)).catch(offerRetry));
  }

  function offerRetry(): void {
    showToast({
      message: 'Couldn’t load earlier messages',
      action: { label: 'Retry', onPress: loadOlder },
    });
  }

  return { isLoadingOlder: isSubmitting, loadOlder };
}
