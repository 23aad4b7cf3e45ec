import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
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

interface ToastControls {
  showToast: ShowToast;
  addClearance: (height: number) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [clearance, setClearance] = useState(0);
  const { progress, isPresent } = useToggleAnimation(isVisible, durationsMs.medium);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(newContent) {
        setContent(newContent);
        setIsVisible(true);
        AccessibilityInfo.announceForAccessibility(newContent.message);
      },
      addClearance: height => setClearance(total => total + height),
    }),
    []
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    const timeoutMs = content?.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setIsVisible(false), timeoutMs);
    return () => clearTimeout(timer);
  }, [content, isVisible]);

  return (
    <ToastContext value={controls}>
      {children}
      {content && isPresent && (
        <Toast
          {...content}
          clearance={clearance}
          progress={progress}
          onDismiss={() => setIsVisible(false)}
        />
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a toast. A new toast replaces the current one. */
export function useToast(): ShowToast {
  return useToastControls().showToast;
}

/** Raises toasts by `height` while the screen is focused, so they do not cover a floating control. */
export function useToastClearance(height: number): void {
  const { addClearance } = useToastControls();
  useFocusEffect(
    useCallback(() => {
      addClearance(height);
      return () => addClearance(-height);
    }, [addClearance, height])
  );
}

function useToastControls(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('Toasts require a DesignProvider ancestor');
  return controls;
}
