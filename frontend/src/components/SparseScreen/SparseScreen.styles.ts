import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
  circle: {
    position: 'absolute',
    width: 290,
    height: 290,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.header,
  },
  topCircle: { top: -110, right: -80, opacity: palette.isDark ? 0.5 : 1 },
  bottomCircle: { bottom: -120, left: -100, opacity: 0.5 },
  safeArea: { flex: 1 },
  content: { flexGrow: 1, gap: 24, padding: 28 },
  body: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  footer: { gap: 12 },
}));
