import type { Citation } from '../api/api.generated';
import { formatTimer } from '../design';

const MAX_TITLE_LENGTH = 40;

/** "Dana · Acme renewal pricing · 12:04". */
export function describeCitation(citation: Omit<Citation, 'canOpen'>, hasTitle = true): string {
  const speaker = citation.isViewerSpeaking ? 'You' : citation.speakerName;
  const title = hasTitle ? [truncateTitle(citation.contextTitle)] : [];
  // No-break spaces keep the time from wrapping onto a line of its own.
  return `${[speaker, ...title].join(' · ')}\u00a0·\u00a0${formatTimer(citation.startMs)}`;
}

/** Returns the first citation of each context. */
export function listSources(citations: Citation[]): Citation[] {
  return citations.filter(
    (citation, index) =>
      citations.findIndex(other => other.contextId === citation.contextId) === index
  );
}

function truncateTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}
