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

/** Returns today, tomorrow, and the starts of the coming weekend and week if they are later. */
function listDatePresets(today: string): { label: string; date: string }[] {
  const tomorrow = addDays(today, 1);
  const laterDates = [SATURDAY, MONDAY]
    .map(weekday => findWeekdayDate(tomorrow, weekday))
    .filter(date => date !== tomorrow)
    .sort();
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: tomorrow },
    ...laterDates.map(date => ({ label: formatLocalDate(date, 'ddd'), date })),
  ];
}

/** "18:00" or "6 PM". */
function formatTimePreset(localTime: string, uses24HourClock: boolean): string {
  return formatLocalTime(localTime, uses24HourClock).replace(':00 ', ' ');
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
              label={formatTimePreset(time, uses24HourClock)}
              isSelected={time === value.time}
              onPress={() => setTime(time)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
