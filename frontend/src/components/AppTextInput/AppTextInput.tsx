import { useContext, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './AppTextInput.styles';

interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's font and colors. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  const styles = useThemedStyles(buildStyles);
  // `lineHeight` is omitted because it misaligns single-line text on iOS.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.accent}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}
