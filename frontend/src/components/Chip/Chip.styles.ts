import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.background,
  },
  suggestion: { borderStyle: 'dashed', borderColor: palette.controlBorder },
  label: { flexShrink: 1 },
}));
