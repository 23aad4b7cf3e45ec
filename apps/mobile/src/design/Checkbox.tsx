import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  /** Without it the checkbox is read-only. */
  onChange?: (isChecked: boolean) => void;
}

/** Occupies 24 pt in the layout; its touch target extends into the padding around it. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!onChange}
      onPress={() => onChange?.(!isChecked)}
      style={[styles.target, !onChange && styles.readOnly]}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The box alone, for a row that is itself the control. */
export function CheckboxMark({ isChecked }: Pick<CheckboxProps, 'isChecked'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={17} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: (BOX_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.textSecondary,
    borderRadius: 8,
    borderWidth: 1.5,
    height: BOX_SIZE,
    justifyContent: 'center',
    width: BOX_SIZE,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  readOnly: { opacity: 0.45 },
}));
