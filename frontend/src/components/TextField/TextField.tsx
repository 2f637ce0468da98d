import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { AppTextInput } from '../AppTextInput/AppTextInput';
import { ErrorText } from '../ErrorText/ErrorText';
import { buildStyles } from './TextField.styles';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorText?: string | null;
}

/** A labelled input with its error below it. */
export function TextField({
  label,
  errorText,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="detailStrong" isMuted>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(errorText) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <ErrorText text={errorText} />
    </View>
  );
}
