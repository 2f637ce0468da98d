import { SCREEN_PADDING, HEADER_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  header: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 18,
    borderBottomLeftRadius: HEADER_RADIUS,
    borderBottomRightRadius: HEADER_RADIUS,
    backgroundColor: palette.header,
  },
}));
