import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  choices: { gap: 4 },
  // Aligns a note with the label of its `FieldRow`.
  presetNote: { paddingLeft: 32 },
}));
