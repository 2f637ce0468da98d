import { CARD_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  // The border is always present, so that highlighting does not move the content.
  card: {
    padding: 14,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: CARD_RADIUS,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  highlighted: { borderColor: palette.accent },
}));
