import { SCREEN_PADDING } from '../../../../constants/layout';
import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 24 },
  cards: { gap: 10 },
  rowCard: { paddingVertical: 11 },
  requestCard: { gap: 10 },
  // The button's touch target extends into the padding around it.
  cancelButton: { marginLeft: -12, marginRight: -10, marginVertical: -2 },
  link: { color: palette.action },
  event: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  eventText: { flex: 1 },
}));
