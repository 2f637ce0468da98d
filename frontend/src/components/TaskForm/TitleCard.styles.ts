import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  // The card's vertical padding is inside the inputs, where it enlarges their touch targets.
  card: { paddingVertical: 0 },
  invalidCard: { borderColor: palette.tones.danger.text },
  title: { paddingTop: 14, paddingBottom: 2, fontSize: 20 },
  notes: {
    paddingTop: 4,
    paddingBottom: 14,
    fontSize: 14,
    color: palette.mutedText,
    textAlignVertical: 'top',
  },
  field: { gap: 6 },
}));
