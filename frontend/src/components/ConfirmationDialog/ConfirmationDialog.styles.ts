import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 28, paddingVertical: 60 },
  dialog: { gap: 8, padding: 22, paddingBottom: 10, borderRadius: 28 },
  buttons: { gap: 8, marginTop: 12 },
}));
