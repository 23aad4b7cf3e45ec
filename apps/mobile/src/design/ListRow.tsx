import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from './Icon';
import { Switch } from './Switch';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { useIsTextLarge } from './useIsTextLarge';

interface RowContentProps {
  title: string;
  /** A string gets the detail style. */
  detail?: ReactNode;
  leading?: ReactNode;
  titleColor?: ColorName;
  titleLineCount?: number;
}

interface ListRowProps extends RowContentProps, AccessibilityProps {
  trailing?: ReactNode;
  /** A control of its own, placed outside the row's touch target so screen readers reach it. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  leading,
  titleColor,
  titleLineCount,
  trailing,
  action,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <View style={styles.row}>
      <RowContent {...{ title, detail, leading, titleColor, titleLineCount }} />
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </View>
  );

  return (
    <View style={[styles.container, isTextLarge && styles.wrapping]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          {...accessibilityProps}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View {...accessibilityProps} style={styles.main}>
          {content}
        </View>
      )}
      {action ? (
        <View style={[styles.action, isTextLarge && styles.actionBelow]}>{action}</View>
      ) : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'leading'> {
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  detail,
  leading,
  ...switchProps
}: SwitchRowProps): ReactElement {
  return (
    <Switch label={title} accessibilityHint={detail} style={styles.row} {...switchProps}>
      <RowContent title={title} detail={detail} leading={leading} titleLineCount={4} />
    </Switch>
  );
}

function RowContent({
  title,
  detail,
  leading,
  titleColor,
  titleLineCount = 2,
}: RowContentProps): ReactElement {
  const lineCount = useIsTextLarge() ? titleLineCount * 2 : titleLineCount;
  return (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
    </>
  );
}

export const ROW_PADDING = 14;

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  main: { flex: 1, minWidth: '50%' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 3 },
  action: { paddingRight: ROW_PADDING },
  actionBelow: { alignItems: 'flex-end', paddingBottom: spacing.md, width: '100%' },
});
