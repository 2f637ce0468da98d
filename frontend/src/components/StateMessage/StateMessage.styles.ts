import { SCREEN_PADDING } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  container: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 40,
  },
  message: { textAlign: 'center' },
}));
