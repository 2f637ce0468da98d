import { SCREEN_PADDING } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 18,
    borderRadius: 16,
    backgroundColor: palette.text,
  },
  message: { flex: 1, marginVertical: 12, color: palette.background },
  action: { color: palette.header },
}));
