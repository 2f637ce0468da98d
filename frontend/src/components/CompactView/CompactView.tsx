import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';

/** A `View` whose text stops growing at `MAX_COMPACT_FONT_SCALE`. */
export function CompactView(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
