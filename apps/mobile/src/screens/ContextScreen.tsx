import type { ReactElement } from 'react';

import { useGetContextQuery } from '../api/api.generated';
import { isGoneError } from '../api/errors';
import { usePendingUpload } from '../capture/hooks';
import { ContextSkeleton } from '../contexts/detail/ContextSkeleton';
import { PendingUploadView } from '../contexts/detail/PendingUploadView';
import { ReadyContextView } from '../contexts/detail/ReadyContextView';
import { UnfinishedContextView } from '../contexts/detail/UnfinishedContextView';
import { QueryView, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';

export function ContextScreen({ route }: RootScreenProps<'Context'>): ReactElement {
  const { contextId, segmentId } = route.params;
  const upload = usePendingUpload(contextId);
  const query = useGetContextQuery({ id: contextId }, { skip: Boolean(upload) });
  const hasContext = query.currentData !== undefined && !isGoneError(query.error);

  if (upload) {
    return (
      <Screen>
        <PendingUploadView upload={upload} />
      </Screen>
    );
  }

  return (
    <Screen>
      {!hasContext && <StackHeader />}
      <QueryView query={query} skeleton={<ContextSkeleton />}>
        {context =>
          context.status === 'ready' ? (
            <ReadyContextView
              key={`${contextId}/${segmentId}`}
              context={context}
              segmentId={segmentId}
            />
          ) : (
            <UnfinishedContextView context={context} />
          )
        }
      </QueryView>
    </Screen>
  );
}
