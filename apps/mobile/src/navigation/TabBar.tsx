import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CaptureBar } from '../capture/CaptureBar';
import { useUnreadCount } from '../chat/useUnreadCount';
import {
  CountBadge,
  createThemedStyles,
  Icon,
  spacing,
  Text,
  Touchable,
  useToastClearance,
  type IconName,
} from '../design';
import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { label: string; icon: IconName; selectedIcon: IconName }> =
  {
    Home: { label: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
    Spaces: { label: 'Spaces', icon: 'folder-multiple-outline', selectedIcon: 'folder-multiple' },
    Todos: { label: 'To-dos', icon: 'check-circle-outline', selectedIcon: 'check-circle' },
    Conversations: { label: 'Conversations', icon: 'forum-outline', selectedIcon: 'forum' },
  };

/** The capture bar is part of the layout, so it never covers a tab's content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const [captureBarHeight, setCaptureBarHeight] = useState(0);
  useToastClearance(captureBarHeight);

  function renderTab({ key, name }: { key: string; name: string }, index: number): ReactElement {
    const { label, icon, selectedIcon } = TABS[name as keyof TabParamList];
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';
    const badgeCount = name === 'Conversations' ? unreadCount : 0;

    function selectTab(): void {
      const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!event.defaultPrevented) navigation.navigate(name);
    }

    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
        <Text
          variant="caption"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <CountBadge count={badgeCount} style={styles.badge} />
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View onLayout={event => setCaptureBarHeight(event.nativeEvent.layout.height)}>
        <CaptureBar />
      </View>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { backgroundColor: colors.background },
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 2,
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  label: { fontSize: 11, letterSpacing: -0.1 },
  badge: { left: '50%', marginLeft: spacing.xs, position: 'absolute', top: 2 },
}));
