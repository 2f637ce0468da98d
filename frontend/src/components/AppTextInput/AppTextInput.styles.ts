import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, color: palette.text },
}));
