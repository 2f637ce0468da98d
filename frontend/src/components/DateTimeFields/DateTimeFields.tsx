import { addDays, getLocalDate } from '@duebell/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLocalDate, formatLocalTime } from '../../format/dateTimeText';
import { useClock } from '../../hooks/useClock';
import {
  findWeekdayDate,
  MONDAY,
  SATURDAY,
  type LocalDateTime,
} from '../../services/schedules/localDates';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

const TIME_PRESETS = ['09:00', '12:00', '18:00', '20:00'];

function listDatePresets(today: string): { label: string; date: string }[] {
  const laterDates = [SATURDAY, MONDAY].map(weekday => findWeekdayDate(addDays(today, 2), weekday));
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    ...laterDates.sort().map(date => ({ label: formatLocalDate(date, 'ddd'), date })),
  ];
}

interface DateTimeFieldsProps {
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
}

/** A date field and a time field, each with one-tap presets. */
export function DateTimeFields({ value, onChange }: DateTimeFieldsProps): ReactElement {
  const { nowMs, timezone, uses24HourClock } = useClock();
  const setDate = (date: string): void => onChange({ ...value, date });
  const setTime = (time: string): void => onChange({ ...value, time });
  return (
    <>
      <View>
        <DateField label="Date" localDate={value.date} onChange={setDate} />
        <ChipRow>
          {listDatePresets(getLocalDate(nowMs, timezone)).map(({ label, date }) => (
            <Chip
              key={date}
              label={label}
              isSelected={date === value.date}
              onPress={() => setDate(date)}
            />
          ))}
        </ChipRow>
      </View>
      <View>
        <TimeField label="Time" localTime={value.time} onChange={setTime} />
        <ChipRow>
          {TIME_PRESETS.map(time => (
            <Chip
              key={time}
              label={formatLocalTime(time, uses24HourClock)}
              isSelected={time === value.time}
              onPress={() => setTime(time)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
