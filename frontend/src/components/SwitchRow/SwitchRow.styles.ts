import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: PILL_RADIUS, backgroundColor: palette.switchThumb },
}));
