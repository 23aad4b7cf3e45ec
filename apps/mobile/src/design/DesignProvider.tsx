import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import { ReducedMotionProvider } from './motion';
import { darkTheme, lightTheme, ThemeContext } from './theme';
import { ToastProvider } from './ToastProvider';

/** Supplies the system's theme, the motion setting, toasts and, through Paper, safe-area insets. */
export function DesignProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionProvider>
        <PaperProvider theme={paperTheme}>
          <ToastProvider>{children}</ToastProvider>
        </PaperProvider>
      </ReducedMotionProvider>
    </ThemeContext>
  );
}
