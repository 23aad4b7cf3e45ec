import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorName } from './tokens';

interface SectionLabelProps {
  title: string;
  color?: ColorName;
}

/** The heading above a panel, with the space around it. */
export function SectionLabel({ title, color = 'textSecondary' }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="label" color={color} style={styles.label}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: spacing.sm, paddingHorizontal: 2, paddingTop: spacing.lg },
});
