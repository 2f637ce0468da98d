import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { AppTextInput } from '../AppTextInput/AppTextInput';
import { RoundButton } from '../RoundButton/RoundButton';
import { buildStyles } from './NumberStepper.styles';

interface NumberStepperProps {
  /** The word before the number, such as "Every". */
  label: string;
  /** The singular noun after the number, such as "week". */
  unit: string;
  /** NaN while the input is empty. */
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** The buttons keep `value` from 1 to `maxValue`. The caller validates a typed number. */
export function NumberStepper({
  label,
  unit,
  value,
  maxValue,
  onChange,
}: NumberStepperProps): ReactElement {
  const styles = useThemedStyles(buildStyles);

  function stepValue(step: number): void {
    onChange(Number.isNaN(value) ? 1 : Math.min(maxValue, Math.max(1, value + step)));
  }

  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        <RoundButton
          icon={Minus}
          accessibilityLabel={`Fewer ${unit}s`}
          onPress={() => stepValue(-1)}
        />
        <AppTextInput
          aria-label={`Number of ${unit}s`}
          variant="strong"
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(maxValue).length}
          value={Number.isNaN(value) ? '' : String(value)}
          onChangeText={text => onChange(Number.parseInt(text, 10))}
          style={styles.input}
        />
        <RoundButton
          icon={Plus}
          accessibilityLabel={`More ${unit}s`}
          onPress={() => stepValue(1)}
        />
      </View>
      <AppText variant="label">{value === 1 ? unit : `${unit}s`}</AppText>
    </View>
  );
}
