import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.surface,
  },
  filled: { backgroundColor: palette.action },
}));
