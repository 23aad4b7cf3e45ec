import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Person } from '../api/api.generated';
import { Avatar, createThemedStyles, Icon, radii, spacing, Text, Touchable } from '../design';

const OPTION_WIDTH = 72;

interface RecipientPickerProps {
  people: Person[];
  selectedIds: ReadonlySet<string>;
  onToggle: (personId: string) => void;
}

export function RecipientPicker({
  people,
  selectedIds,
  onToggle,
}: RecipientPickerProps): ReactElement {
  const styles = useStyles();
  const width = OPTION_WIDTH * Math.max(useWindowDimensions().fontScale, 1);

  function renderOption({ id, displayName, avatarColor }: Person): ReactElement {
    const isSelected = selectedIds.has(id);
    const [firstName, ...otherNames] = displayName.split(' ');
    return (
      <Touchable
        role="checkbox"
        aria-label={displayName}
        aria-checked={isSelected}
        onPress={() => onToggle(id)}
        style={[styles.option, { width }]}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <Avatar name={displayName} color={avatarColor} size={48} />
          {isSelected && (
            <View style={styles.checkMark}>
              <Icon name="check-bold" size={12} color="onPrimary" />
            </View>
          )}
        </View>
        {[firstName, otherNames.join(' ')].map((line, index) => (
          <Text
            key={index}
            variant="caption"
            weight="medium"
            color={isSelected ? 'primary' : 'text'}
            numberOfLines={1}
          >
            {line}
          </Text>
        ))}
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <Text variant="label" color="textSecondary">
        With
      </Text>
      <FlatList
        horizontal
        data={people}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: 6 },
  list: { marginHorizontal: -spacing.gutter },
  listContent: { paddingHorizontal: spacing.sm },
  option: { alignItems: 'center', paddingHorizontal: 2 },
  ring: {
    borderColor: colors.background,
    borderRadius: 19,
    borderWidth: 2,
    marginBottom: spacing.xs,
    padding: 2,
  },
  selectedRing: { borderColor: colors.primary },
  checkMark: {
    backgroundColor: colors.primary,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
    bottom: -5,
    padding: 3,
    position: 'absolute',
    right: -7,
  },
}));
