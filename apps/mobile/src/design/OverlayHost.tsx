import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayStack {
  /** In the order of opening. */
  openIds: string[];
  setOpenIds?: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack>({ openIds: [] });

/** Renders sheets and dialogs above its children, and hides those from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Adds an overlay to the host's stack while `isOpen`. */
export function useOverlayRegistration(isOpen: boolean): { isBelowOverlay: boolean } {
  const id = useId();
  const { openIds, setOpenIds } = useContext(OverlayStackContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenIds?.(ids => [...ids, id]);
    return () => setOpenIds?.(ids => ids.filter(openId => openId !== id));
  }, [id, isOpen, setOpenIds]);

  return { isBelowOverlay: openIds.slice(0, -1).includes(id) };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
