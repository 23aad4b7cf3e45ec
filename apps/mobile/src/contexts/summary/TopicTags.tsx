import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../api/api.generated';
import { UserFacingError } from '../../api/errorMessages';
import {
  Chip,
  FormSheet,
  IconButton,
  InlineError,
  spacing,
  useErrorToast,
  useSubmission,
  useToast,
} from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { useSaveContext } from '../contextEdits';
import { useIsOwner } from '../useIsOwner';
import { SectionHeading, SectionPlaceholder } from './SectionHeading';

const MAX_TAG_LENGTH = 60;
const MAX_TAG_COUNT = 30;

interface TopicTagsProps {
  context: Context;
}

export function TopicTags({ context }: TopicTagsProps): ReactElement {
  const { topicTags } = context;
  const isOwner = useIsOwner(context);
  const saveContext = useSaveContext(context.id);
  const showToast = useToast();
  const showError = useErrorToast();
  const { openOverlay, getOverlayProps } = useOverlays<'add'>();
  const { isSubmitting, errorMessage, submit } = useSubmission();
  const [pressedTag, setPressedTag] = useState<string>();

  async function removeTag(removedTag: string): Promise<void> {
    setPressedTag(removedTag);
    await saveContext({ topicTags: topicTags.filter(tag => tag !== removedTag) });
    const action = {
      label: 'Undo',
      onPress: () => void saveContext({ topicTags }).catch(showError),
    };
    showToast({ message: 'Topic removed', action });
  }

  async function addTag(tag: string): Promise<void> {
    if (topicTags.length >= MAX_TAG_COUNT) {
      throw new UserFacingError(`${MAX_TAG_COUNT} topics is the limit. Remove one first.`);
    }
    await saveContext({ topicTags: [...topicTags, tag] });
  }

  const addButton = (
    <IconButton
      icon="plus"
      iconSize={20}
      color="textSecondary"
      label="Add a topic"
      onPress={() => openOverlay('add')}
    />
  );
  return (
    <>
      <SectionHeading title="Topics" action={isOwner && addButton} />
      {topicTags.length === 0 && <SectionPlaceholder text="No topics yet." />}
      <View style={[styles.tags, !isOwner && styles.readOnlyTags]}>
        {topicTags.map(tag =>
          isOwner ? (
            <Chip
              key={tag}
              label={tag}
              icon="pound"
              trailingIcon="close"
              accessibilityLabel={`Remove topic ${tag}`}
              isLoading={isSubmitting && tag === pressedTag}
              onPress={() => submit(() => removeTag(tag))}
            />
          ) : (
            <Chip key={tag} label={tag} icon="pound" />
          )
        )}
      </View>
      <InlineError message={errorMessage} />
      <FormSheet
        {...getOverlayProps('add')}
        title="Add a topic"
        label="Topic"
        placeholder="A client, project or theme"
        submitLabel="Add"
        maxLength={MAX_TAG_LENGTH}
        onSubmit={addTag}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  readOnlyTags: { rowGap: spacing.sm },
});
