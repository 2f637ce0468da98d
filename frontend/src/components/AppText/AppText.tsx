import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { usePalette } from '../../hooks/usePalette';

/** Large system text stops enlarging a variant at this size, so that titles still fit a phone. */
const MAX_SCALED_FONT_SIZE = 40;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isMuted?: boolean;
  color?: string;
}

export function AppText({
  variant = 'body',
  isMuted,
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: color ?? (isMuted ? palette.mutedText : palette.text) },
        style,
      ]}
      {...textProps}
    />
  );
}
