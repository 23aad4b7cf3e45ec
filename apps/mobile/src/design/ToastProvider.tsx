import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToggleAnimation } from './motion';
import { Toast, type ToastContent } from './Toast';
import { durationsMs } from './tokens';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 6000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { progress, isPresent } = useToggleAnimation(isVisible, durationsMs.medium);

  const showToast = useCallback<ShowToast>(newContent => {
    setContent(newContent);
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(newContent.message);
  }, []);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timeoutMs = content?.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setIsVisible(false), timeoutMs);
    return () => clearTimeout(timer);
  }, [content, isVisible]);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && isPresent && (
        <Toast {...content} progress={progress} onDismiss={() => setIsVisible(false)} />
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a toast. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a DesignProvider ancestor');
  return showToast;
}
