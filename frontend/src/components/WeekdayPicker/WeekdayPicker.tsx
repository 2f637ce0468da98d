import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWeekday } from '../../format/recurrenceText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { ORDERED_WEEKDAYS } from '../../services/schedules/localDates';
import { AppText } from '../AppText/AppText';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './WeekdayPicker.styles';

/** The initial must fit its fixed-size circle. */
const MAX_INITIAL_SCALE = 1.5;

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  selectedWeekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ selectedWeekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useThemedStyles(buildStyles);

  function setSelected(changedWeekday: number, isSelected: boolean): void {
    onChange(
      ORDERED_WEEKDAYS.filter(weekday =>
        weekday === changedWeekday ? isSelected : selectedWeekdays.includes(weekday),
      ),
    );
  }

  return (
    <View style={styles.row}>
      {ORDERED_WEEKDAYS.map(weekday => {
        const name = formatWeekday(weekday);
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <TouchTarget
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => setSelected(weekday, !isSelected)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <AppText
                variant="label"
                isMuted
                maxFontSizeMultiplier={MAX_INITIAL_SCALE}
                style={isSelected && styles.selectedInitial}
              >
                {name.charAt(0)}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}
