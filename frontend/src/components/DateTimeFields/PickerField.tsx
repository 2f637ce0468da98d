import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useClock } from '../../hooks/useClock';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { FieldRow } from '../FieldRow/FieldRow';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './PickerField.styles';

interface PickerFieldProps {
  label: string;
  valueText: string;
  mode: 'date' | 'time';
  value: Date;
  timeZoneName: string;
  onChange: (instantMs: number) => void;
}

/** A row that opens the system's picker: below itself on iOS, and as a dialog on Android. */
export function PickerField({
  label,
  valueText,
  mode,
  value,
  timeZoneName,
  onChange,
}: PickerFieldProps): ReactElement {
  const { platform, reportError } = useServices();
  const { uses24HourClock } = useClock();
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { InlinePicker } = platform.dateTimePicker;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const pickerOptions = {
    mode,
    value,
    timeZoneName,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  function togglePicker(): void {
    if (platform.os === 'ios') {
      setIsExpanded(!isExpanded);
    } else {
      platform.dateTimePicker.openDialog({
        ...pickerOptions,
        is24Hour: uses24HourClock,
        onError: reportError,
      });
    }
  }

  return (
    <View>
      <TouchTarget
        aria-label={`${label}: ${valueText}`}
        aria-expanded={platform.os === 'ios' ? isExpanded : undefined}
        onPress={togglePicker}
      >
        <FieldRow
          icon={mode === 'date' ? Calendar : Clock}
          label={label}
          value={valueText}
          accessory={<Chevron size={18} color={palette.mutedText} />}
        />
      </TouchTarget>
      {isExpanded && (
        <InlinePicker
          {...pickerOptions}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          accentColor={palette.action}
          style={styles.inlinePicker}
        />
      )}
    </View>
  );
}
