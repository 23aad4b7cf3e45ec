import type { ReactElement } from 'react';

import type { Context } from '../../api/api.generated';
import { Icon, InlineError, Panel, SwitchRow, useSubmission } from '../../design';
import { useSaveContext } from '../contextEdits';
import { NoteField } from '../editing/NoteField';
import { SaveError } from '../editing/SaveError';
import { useInlineEdit } from '../editing/useInlineEdit';
import { SectionHeading } from './SectionHeading';

interface OwnerSectionsProps {
  context: Context;
}

/** The note and the privacy switch, which only the owner sees. */
export function OwnerSections({ context }: OwnerSectionsProps): ReactElement {
  const saveContext = useSaveContext(context.id);
  const privacyChange = useSubmission();
  const noteEdit = useInlineEdit({
    value: context.note ?? '',
    allowsEmpty: true,
    onSave: note => saveContext({ note }),
  });

  return (
    <>
      <SectionHeading title="Your note" isSaving={noteEdit.isSaving} />
      <NoteField
        placeholder="Only you can see this"
        value={noteEdit.text}
        onChangeText={noteEdit.changeText}
        onFocus={noteEdit.startEditing}
        onBlur={noteEdit.stopEditing}
      />
      <SaveError message={noteEdit.errorMessage} onRetry={noteEdit.saveDraft} />
      <SectionHeading title="Privacy" isSaving={privacyChange.isSubmitting} />
      <Panel>
        <SwitchRow
          title="Private"
          detail="Keeps its to-dos out of Team and its lines away from your agent."
          leading={<Icon name="lock-outline" size={22} color="textSecondary" />}
          isOn={context.isPrivate}
          isDisabled={privacyChange.isSubmitting}
          onChange={isPrivate => privacyChange.submit(() => saveContext({ isPrivate }))}
        />
      </Panel>
      <InlineError message={privacyChange.errorMessage} />
    </>
  );
}
