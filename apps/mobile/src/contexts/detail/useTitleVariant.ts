import { useIsTextLarge, type TextVariant } from '../../design';

const LONG_TITLE_LENGTH = 60;

/** The smaller variant keeps a long title short, and a word at 200% text on one line. */
export function useTitleVariant(title: string): TextVariant {
  return useIsTextLarge() || title.length > LONG_TITLE_LENGTH ? 'heading' : 'contextTitle';
}
