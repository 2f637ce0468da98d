import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  card: { padding: 0 },
  inputRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 6 },
  input: { flex: 1, minWidth: 0, minHeight: 56 },
  preview: {
    gap: 12,
    marginHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 16,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
