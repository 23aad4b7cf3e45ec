import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CheckboxMark,
  createThemedStyles,
  Icon,
  IconTile,
  radii,
  spacing,
  Text,
  Waveform,
} from '../design';

const BAR_HEIGHTS = [5, 14, 5, 11, 5, 18, 5, 5, 5, 5, 5, 5, 12, 5, 5, 14, 7, 10, 5, 18, 5, 5];

interface SignInIllustrationProps {
  /** Omits the waveform, for a short screen. */
  isCompact: boolean;
}

/** A spoken commitment and the to-do that it becomes. As a picture, it ignores the text size. */
export function SignInIllustration({ isCompact }: SignInIllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={[styles.card, styles.quoteCard]}>
        {!isCompact && (
          <View style={styles.row}>
            <IconTile icon="microphone" color="violet" size={28} />
            <Waveform barHeights={BAR_HEIGHTS} />
          </View>
        )}
        <Text allowFontScaling={false}>
          “
          <Text allowFontScaling={false} style={styles.highlight}>
            I’ll send the revised quote by Friday.
          </Text>
          ”
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-down" size={22} color="textSecondary" />
      </View>
      <View style={[styles.card, styles.todoCard, styles.row]}>
        <CheckboxMark isChecked />
        <View style={styles.todoTexts}>
          <Text variant="rowTitle" allowFontScaling={false}>
            Send the revised quote
          </Text>
          <Text variant="detail" color="textSecondary" allowFontScaling={false}>
            You · Due Friday
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  quoteCard: { gap: spacing.sm, marginRight: '9%', padding: spacing.lg },
  todoCard: { marginLeft: '9%', paddingHorizontal: 14, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  highlight: { backgroundColor: colors.highlight },
  arrow: { marginLeft: '17%', paddingVertical: 6 },
  todoTexts: { flex: 1, gap: 3 },
}));
