import { CARD_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  panel: {
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 18,
    borderRadius: CARD_RADIUS,
  },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
}));
