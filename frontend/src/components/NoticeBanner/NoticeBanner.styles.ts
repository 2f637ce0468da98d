import { CARD_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
  },
  message: { flex: 1, marginVertical: 8 },
  action: { maxWidth: '35%' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
}));
