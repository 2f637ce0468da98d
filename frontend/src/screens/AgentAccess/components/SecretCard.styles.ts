import { Platform } from 'react-native';

import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  card: { gap: 12 },
  secretBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 14,
    backgroundColor: palette.background,
  },
  secret: { flex: 1, minWidth: 0, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  copyButton: { alignItems: 'center' },
}));
