import { SCREEN_PADDING, HEADER_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1, minHeight: 24 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: HEADER_RADIUS,
    borderTopRightRadius: HEADER_RADIUS,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 6,
  },
  title: { flex: 1 },
  section: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
}));
