import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets and dialogs above its children, and hides those from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOpenCountContext>
  );
}

export function useOverlayRegistration(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenCount?.(count => count + 1);
    return () => setOpenCount?.(count => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
