import type { ReactElement } from 'react';

import { useGetContextQuery } from '../api/api.generated';
import { isGoneError } from '../api/errors';
import { PendingUploadView } from '../capture/components/PendingUploadView';
import { usePendingUpload } from '../capture/hooks';
import { ContextSkeleton } from '../contexts/detail/ContextSkeleton';
import { ReadyContextView } from '../contexts/detail/ReadyContextView';
import { UnfinishedContextView } from '../contexts/detail/UnfinishedContextView';
import { QueryView, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';

export function ContextScreen({ route }: RootScreenProps<'Context'>): ReactElement {
  const { contextId, segmentId } = route.params;
  const upload = usePendingUpload(contextId);
  const query = useGetContextQuery({ id: contextId }, { skip: Boolean(upload) });
  const context = query.currentData;

  if (context?.status === 'ready' && !isGoneError(query.error)) {
    return (
      <Screen>
        <ReadyContextView
          key={`${contextId}/${segmentId}`}
          context={context}
          segmentId={segmentId}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader />
      {upload ? (
        <PendingUploadView upload={upload} />
      ) : (
        <QueryView query={query} skeleton={<ContextSkeleton />}>
          {unfinishedContext => <UnfinishedContextView context={unfinishedContext} />}
        </QueryView>
      )}
    </Screen>
  );
}
