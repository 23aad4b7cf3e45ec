import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from './tokens';

/** Whether the system's text size needs layouts to stack what they show side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
