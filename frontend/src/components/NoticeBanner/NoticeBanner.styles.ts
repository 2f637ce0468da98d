import { CARD_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
  },
  // An action that leaves less than `flexBasis` wraps below the message.
  content: { flexGrow: 1, flexBasis: '50%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  fullWidthContent: { flexBasis: '100%' },
  message: { flex: 1, marginVertical: 8 },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
}));
