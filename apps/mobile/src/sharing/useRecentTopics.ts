import { useCurrentUser } from '../auth/signedInScope';
import { useRecentContexts } from '../contexts/list/useRecentContexts';

const MAX_TOPIC_COUNT = 12;

/** The topic tags of the user's own recent contexts, newest first. */
export function useRecentTopics(workspaceId: string): string[] {
  const { id: userId } = useCurrentUser();
  const topics = (useRecentContexts(workspaceId) ?? [])
    .filter(context => context.ownerId === userId)
    .flatMap(context => context.topicTags);
  return [...new Set(topics)].slice(0, MAX_TOPIC_COUNT);
}
