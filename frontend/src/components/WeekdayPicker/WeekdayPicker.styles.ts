import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  // The negative margin fits seven 44-point targets in a card on a 360-point screen.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  target: { flex: 1, minWidth: 0, alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.background,
  },
  selectedCircle: { borderColor: palette.action, backgroundColor: palette.action },
  selectedInitial: { color: palette.onAction },
}));
