import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  step: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  instructions: { gap: 10 },
  instruction: { flexDirection: 'row', gap: 10 },
  instructionNumber: { minWidth: 10 },
  instructionText: { flex: 1 },
}));
