import { TEXT_VARIANTS } from '../../constants/typography';
import { defineStyles } from '../../hooks/useThemedStyles';

const { fontFamily, fontSize } = TEXT_VARIANTS.strong;

export const buildStyles = defineStyles(palette => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: 14,
    backgroundColor: palette.background,
  },
  picker: {
    minHeight: 52,
    borderWidth: 0,
    fontFamily,
    fontSize,
    color: palette.text,
    backgroundColor: palette.background,
  },
  // iOS shows a wheel, which this height limits to three rows.
  item: { height: 132, fontFamily, fontSize, color: palette.text },
}));
