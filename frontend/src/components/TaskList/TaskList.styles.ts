import { SCREEN_PADDING } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  // The last row can scroll clear of the Undo toast.
  content: { paddingBottom: 140 },
  heading: { paddingHorizontal: SCREEN_PADDING },
  row: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
}));
