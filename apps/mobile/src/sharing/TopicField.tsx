import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, spacing, TextField } from '../design';

const MAX_TOPIC_LENGTH = 60;

interface TopicFieldProps {
  topic: string;
  suggestions: readonly string[];
  onChange: (topic: string) => void;
}

export function TopicField({ topic, suggestions, onChange }: TopicFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField
        label="Topic"
        icon="pound"
        placeholder="A client, a project, a theme"
        enterKeyHint="done"
        maxLength={MAX_TOPIC_LENGTH}
        value={topic}
        onChangeText={onChange}
      />
      <ChipRow style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            accessibilityLabel={`Use topic ${suggestion}`}
            variant={suggestion === topic ? 'tonal' : 'outlined'}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { marginHorizontal: -spacing.gutter },
});
