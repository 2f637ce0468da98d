import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The badge wraps below texts that need the whole width.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 6,
  },
  texts: { maxWidth: '100%', gap: 1 },
}));
