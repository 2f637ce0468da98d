import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';

/** True if text is drawn so large that a side-by-side layout must stack. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useContext(MaxFontScaleContext);
  return Math.min(fontScale, maxFontScale) > MAX_COMPACT_FONT_SCALE;
}
