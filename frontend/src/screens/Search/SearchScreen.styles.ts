import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.surface,
  },
  input: { flex: 1, minWidth: 0 },
  results: { flex: 1, paddingTop: 8 },
}));
