import { CARD_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  panel: { flex: 1, alignItems: 'center', paddingHorizontal: 16, borderRadius: CARD_RADIUS },
  action: { alignItems: 'center' },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
}));
