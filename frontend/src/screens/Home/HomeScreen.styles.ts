import { SCREEN_PADDING } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

/** How far the quick-add card extends over the header's lower edge. */
const QUICK_ADD_OVERLAP = 26;

export const buildStyles = defineStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { gap: 14 },
  headerBehindQuickAdd: { paddingBottom: 14 + QUICK_ADD_OVERLAP },
  // The card takes its own height, and scrolls once that exceeds the space above the keyboard.
  quickAdd: { flexGrow: 0, flexShrink: 1, marginTop: -QUICK_ADD_OVERLAP },
  quickAddContent: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
  hidden: { display: 'none' },
  tabContent: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_PADDING },
}));
