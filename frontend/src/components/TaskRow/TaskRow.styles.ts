import { MIN_TOUCH_SIZE, PILL_RADIUS, PRESSED_OPACITY } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

const CHECKBOX_SIZE = 28;

export const buildStyles = defineStyles(palette => ({
  // The padding belongs to the pressables, so that they cover the whole card.
  card: { flexDirection: 'row', padding: 0, borderWidth: 0 },
  pressed: { opacity: PRESSED_OPACITY },
  checkboxTarget: { paddingLeft: 16, paddingRight: 12 },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.controlBorder,
    borderRadius: PILL_RADIUS,
  },
  checkedCheckbox: { borderColor: palette.accent, backgroundColor: palette.accent },
  summaryTarget: { flex: 1, paddingVertical: 12, paddingRight: 16 },
  summaryBesideDismiss: { paddingRight: 0 },
  dismissTarget: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
  // A badge that leaves less than the details' `flexBasis` wraps below them.
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  details: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
  fullWidthDetails: { flexBasis: '100%' },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  detailIcon: { flexShrink: 0 },
  detailText: { flexShrink: 1 },
}));
