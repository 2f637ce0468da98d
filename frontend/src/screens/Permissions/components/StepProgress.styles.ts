import { PILL_RADIUS } from '../../../constants/layout';
import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  container: { gap: 8 },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { width: 26, height: 6, borderRadius: PILL_RADIUS, backgroundColor: palette.border },
  reachedSegment: { backgroundColor: palette.accent },
}));
