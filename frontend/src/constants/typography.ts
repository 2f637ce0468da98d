import type { TextStyle } from 'react-native';

// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
const MEDIUM = 'PlusJakartaSans-Medium';
const BOLD = 'PlusJakartaSans-Bold';
const EXTRA_BOLD = 'PlusJakartaSans-ExtraBold';

export const MAX_FONT_SCALE = 2;
/** The largest scale at which side-by-side and non-scrolling layouts fit a 360-point screen. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: EXTRA_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
