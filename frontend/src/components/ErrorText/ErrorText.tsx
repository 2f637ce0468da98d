import type { ReactElement } from 'react';

import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';

export function ErrorText({ text }: { text?: string | null }): ReactElement | null {
  const palette = usePalette();
  if (!text) {
    return null;
  }
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="detailStrong"
      color={palette.tones.danger.text}
    >
      {text}
    </AppText>
  );
}
