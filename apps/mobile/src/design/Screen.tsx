import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

interface ScreenProps extends PropsWithChildren {
  /** Lets the last child, a `PanelList` or a `ScreenScrollView`, scroll under the home indicator. */
  isEdgeToEdge?: boolean;
}

const ScrollInsetContext = createContext(0);

/** The root of every screen: background, safe areas and keyboard avoidance. It adds no gutter. */
export function Screen({ isEdgeToEdge = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar || isEdgeToEdge ? 0 : bottom;
  const margins = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottomInset,
    marginLeft: left,
  };

  return (
    <KeyboardSafeView bottomInset={bottomInset} style={styles.screen}>
      <View style={[styles.safeArea, margins]}>
        <ScrollInsetContext value={isEdgeToEdge ? bottom : 0}>{children}</ScrollInsetContext>
      </View>
    </KeyboardSafeView>
  );
}

/** The bottom padding that scrolling content needs to clear the home indicator. */
export function useScrollInset(): number {
  return useContext(ScrollInsetContext);
}

/** The scrolling body, with gutters, of a screen whose content is not a long list. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useScrollInset() + spacing.xl;
  return (
    <FormScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  safeArea: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter },
}));
