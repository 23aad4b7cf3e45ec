import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createThemedStyles } from './theme';
import { radii } from './tokens';

interface PanelProps extends PropsWithChildren {
  /** Draws a line between children. Turn it off for a card. */
  hasDividers?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Panel({ hasDividers = true, style, children }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.first, styles.last, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {hasDividers && index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface PanelItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive items look like one `Panel`. */
export function PanelItem({ isFirst, isLast, children }: PanelItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 0,
    borderWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, borderTopWidth: 1 },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
