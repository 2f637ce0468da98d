import { SCREEN_PADDING } from '../../../../constants/layout';
import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  banners: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
}));
