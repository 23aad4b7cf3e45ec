import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface QuoteBlockProps {
  /** Without quotation marks. */
  quote: string;
  /** For example "Dana · Acme renewal pricing · 12:04". */
  attribution: string;
  onPress?: () => void;
}

export function QuoteBlock({ quote, attribution, onPress }: QuoteBlockProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="bodySmall">{`“${quote}”`}</Text>
      <View style={styles.footer}>
        <Text variant="detail" color="textSecondary" numberOfLines={4} style={styles.attribution}>
          {attribution}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color="textSecondary" />}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.block}>{content}</View>;
  return (
    <Touchable accessibilityHint="Opens the source" onPress={() => onPress()} style={styles.block}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    backgroundColor: colors.fill,
    borderBottomRightRadius: radii.md,
    borderLeftColor: colors.quoteBorder,
    borderLeftWidth: 3,
    borderRadius: 3,
    borderTopRightRadius: radii.md,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  attribution: { flex: 1 },
}));
