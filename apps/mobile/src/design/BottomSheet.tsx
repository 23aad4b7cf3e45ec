import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { useDragToClose } from './useDragToClose';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  description?: string;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  /** Stays in view below the scrolling children. */
  footer?: ReactNode;
}

/**
 * Children are mounted only while the sheet is open. Keep an input's state in a child component:
 * props cross the portal one render late, which moves the caret of a controlled input.
 */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  description,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { height: windowHeight } = useWindowDimensions();
  const { dragOffset, panHandlers } = useDragToClose(onClose);

  function renderSheet(progress: Animated.Value): ReactElement {
    const slideOffset = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [windowHeight, 0],
    });
    const transform = [{ translateY: Animated.add(slideOffset, dragOffset) }];
    return (
      <Animated.View role="dialog" aria-label={title} style={[styles.sheet, { transform }]}>
        <View
          style={[styles.header, description !== undefined && styles.shortPadding]}
          {...panHandlers}
        >
          <View style={styles.handle} />
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {description !== undefined && (
            <Text variant="bodySmall" color="textSecondary" style={styles.shortPadding}>
              {description}
            </Text>
          )}
          {children}
        </FormScrollView>
        {footer ? (
          <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>
        ) : null}
      </Animated.View>
    );
  }

  return (
    <Overlay isVisible={isVisible} onClose={onClose} title={title}>
      {renderSheet}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomWidth: 0,
    borderWidth: 1,
    flexShrink: 1,
    marginHorizontal: -1,
    marginTop: 'auto',
  },
  header: { gap: spacing.xs, padding: spacing.gutter, paddingTop: spacing.sm },
  shortPadding: { paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    height: 5,
    marginBottom: spacing.md,
    width: 36,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.md },
}));
