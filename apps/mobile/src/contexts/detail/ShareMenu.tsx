import type { ReactElement } from 'react';

import type { Context } from '../../api/api.generated';
import { IconButton } from '../../design';
import { ShareSheet } from '../../sharing/ShareSheet';
import { useOverlays } from '../../state/useOverlays';
import { useIsOwner } from '../useIsOwner';

interface ShareMenuProps {
  context: Context;
}

export function ShareMenu({ context }: ShareMenuProps): ReactElement | null {
  const { openOverlay, getOverlayProps } = useOverlays<'topic'>();
  const isOwner = useIsOwner(context);
  if (!isOwner) return null;
  return (
    <>
      <IconButton icon="export-variant" label="Share topic" onPress={() => openOverlay('topic')} />
      <ShareSheet {...getOverlayProps('topic')} context={context} />
    </>
  );
}
