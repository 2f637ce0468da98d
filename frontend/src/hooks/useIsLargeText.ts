import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';

/** True if the system's text is so large that a side-by-side layout must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
