import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { IconButton } from './IconButton';
import { OfflineBadge, OfflineContext } from './OfflineBadge';
import { MaxFontScaleContext, Text } from './Text';
import { createThemedStyles } from './theme';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from './tokens';

interface TabHeaderProps {
  title: string;
  /** Icon buttons, whose touch targets extend into the gutter. */
  actions?: ReactNode;
  /** A chip or a switch, aligned with the gutter. */
  trailing?: ReactNode;
}

export function TabHeader({ title, actions, trailing }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={[styles.main, styles.wrapping]}>
        <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.titles}>
          {title}
        </Text>
        <OfflineBadge />
      </View>
      <HeaderEnd actions={actions} trailing={trailing} />
    </HeaderBar>
  );
}

interface StackHeaderProps extends Partial<TabHeaderProps> {
  subtitle?: string;
  /** Shown before the title, for example an `Avatar`. */
  leading?: ReactNode;
  backIcon?: 'chevron-left' | 'chevron-down';
  backLabel?: string;
  hasDivider?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  actions,
  trailing,
  backIcon = 'chevron-left',
  backLabel = 'Back',
  hasDivider = false,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useContext(OfflineContext);
  return (
    <HeaderBar style={[styles.stackBar, hasDivider && styles.divider]}>
      <IconButton
        icon={backIcon}
        iconSize={30}
        label={backLabel}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.main}>
        {leading}
        <View style={styles.stackTitles}>
          {title !== undefined && (
            <Text role="heading" variant="rowTitle" numberOfLines={1}>
              {title}
            </Text>
          )}
          {/* The badge replaces the subtitle, where it does not truncate the title. */}
          <View style={styles.subtitle}>
            <OfflineBadge />
            {subtitle !== undefined && !isOffline && (
              <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.titles}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
      </View>
      <HeaderEnd actions={actions} trailing={trailing} />
    </HeaderBar>
  );
}

function HeaderBar({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]}>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE_LIMIT}>{children}</MaxFontScaleContext>
    </View>
  );
}

function HeaderEnd({ actions, trailing }: Omit<TabHeaderProps, 'title'>): ReactElement {
  const styles = useStyles();
  return (
    <>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </>
  );
}

export const HEADER_HEIGHT = 54;

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter,
  },
  stackBar: { paddingLeft: 2 },
  divider: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  main: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', paddingVertical: spacing.sm, rowGap: 0 },
  titles: { flexShrink: 1 },
  stackTitles: { flex: 1, paddingVertical: spacing.xs },
  subtitle: { flexDirection: 'row' },
  trailing: { marginLeft: spacing.sm, maxWidth: '55%' },
  actions: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginRight: -10 },
}));
