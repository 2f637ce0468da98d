import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './OptionPicker.styles';

interface OptionPickerProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** The system's picker: a wheel on iOS and a dropdown on Android. */
export function OptionPicker<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: OptionPickerProps<Value>): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={accessibilityLabel}
        mode="dropdown"
        selectedValue={selectedValue}
        onValueChange={value => onSelect(value)}
        dropdownIconColor={palette.mutedText}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map(({ value, label }) => (
          <Picker.Item
            key={value}
            value={value}
            label={label}
            fontFamily={styles.item.fontFamily}
          />
        ))}
      </Picker>
    </View>
  );
}
