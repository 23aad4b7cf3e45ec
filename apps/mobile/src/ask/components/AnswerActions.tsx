import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '../../api/api.generated';
import { IconButton, spacing, useErrorToast, useToast } from '../../design';
import { useDependencies } from '../../state/hooks';

const CHECK_MARK_DURATION_MS = 2000;
const ICON_SIZE = 19;
const THUMBS = [
  { value: 'up', label: 'Good answer' },
  { value: 'down', label: 'Bad answer' },
] as const;

interface AnswerActionsProps {
  text: string;
  rating: Rating;
  onRate: (rating: Rating) => Promise<unknown>;
}

export function AnswerActions({ text, rating, onRate }: AnswerActionsProps): ReactElement {
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isCopied, setIsCopied] = useState(false);
  const [chosenRating, setChosenRating] = useState<Rating | null>(null);
  const shownRating = chosenRating ?? rating;
  if (chosenRating === rating) setChosenRating(null);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CHECK_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(): void {
    clipboard.writeText(text);
    setIsCopied(true);
    showToast({ message: 'Answer copied', icon: 'check' });
  }

  function saveRating(newRating: Rating): void {
    setChosenRating(newRating);
    onRate(newRating).catch((error: unknown) => {
      setChosenRating(null);
      showError(error);
    });
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        iconSize={ICON_SIZE}
        color={isCopied ? 'primary' : 'textSecondary'}
        label={isCopied ? 'Copied' : 'Copy answer'}
        onPress={copyText}
      />
      {THUMBS.map(({ value, label }) => {
        const isSelected = shownRating === value;
        return (
          <IconButton
            key={value}
            icon={isSelected ? `thumb-${value}` : `thumb-${value}-outline`}
            iconSize={ICON_SIZE}
            color={isSelected ? 'primary' : 'textSecondary'}
            label={label}
            isSelected={isSelected}
            onPress={() => saveRating(isSelected ? 'none' : value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
});
