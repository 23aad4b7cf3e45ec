import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../api/api.generated';
import { Chip, FormSheet, IconButton, spacing, useErrorToast, useToast } from '../../design';
import { useOverlays } from '../../state/useOverlays';
import { useSaveContext } from '../contextEdits';
import { useIsOwner } from '../useIsOwner';
import { SectionHeading, SectionPlaceholder } from './SectionHeading';

const MAX_TAG_LENGTH = 60;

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

  async function removeTag(removedTag: string): Promise<void> {
    await saveContext({ topicTags: topicTags.filter(tag => tag !== removedTag) });
    const action = {
      label: 'Undo',
      onPress: () => void saveContext({ topicTags }).catch(showError),
    };
    showToast({ message: 'Topic removed', action });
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
              onPress={() => void removeTag(tag).catch(showError)}
            />
          ) : (
            <Chip key={tag} label={tag} icon="pound" />
          )
        )}
      </View>
      <FormSheet
        {...getOverlayProps('add')}
        title="Add a topic"
        label="Topic"
        submitLabel="Add"
        maxLength={MAX_TAG_LENGTH}
        onSubmit={tag => saveContext({ topicTags: [...topicTags, tag] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  readOnlyTags: { rowGap: spacing.sm },
});
