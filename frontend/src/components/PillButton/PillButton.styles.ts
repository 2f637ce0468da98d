import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  filled: { backgroundColor: palette.action },
  outlined: { borderWidth: 1.5, borderColor: palette.border },
  danger: { borderWidth: 1.5, borderColor: palette.tones.danger.text },
  plain: { backgroundColor: 'transparent' },
  label: { flexShrink: 1, textAlign: 'center' },
}));
