import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  logo: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: 24,
    backgroundColor: palette.action,
  },
  tagline: { marginTop: -6, marginBottom: 14, fontSize: 18, lineHeight: 25 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  benefitText: { flex: 1 },
}));
