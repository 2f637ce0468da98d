import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  control: {
    flexDirection: 'row',
    borderRadius: 16,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
  target: { flex: 1, padding: 4 },
  segment: { minHeight: 38, justifyContent: 'center', padding: 4, borderRadius: 12 },
  selectedSegment: { backgroundColor: palette.action },
  label: { fontSize: 14, textAlign: 'center' },
}));
