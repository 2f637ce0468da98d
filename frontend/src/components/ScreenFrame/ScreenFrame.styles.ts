import { SCREEN_PADDING } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, fontSize: 24, lineHeight: 30, color: palette.onHeader },
  content: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: 24 },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 16 },
}));
