import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';

export function ErrorText({ text }: { text?: string | null }): ReactElement | null {
  const palette = usePalette();
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  return (
    <AppText
      role="alert"

      variant="detailStrong"
      color={palette.tones.danger.text}
    >
      {text}
    </AppText>
  );
}
