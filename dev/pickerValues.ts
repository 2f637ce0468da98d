/** The conversions that a native picker makes between its `value` and the text that it shows. */
import {
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  resolveLocalDateTime,
  toWallClockMs,
} from '@duebell/core';
import type { IOSNativeProps } from '@react-native-community/datetimepicker';

export type PickerOptions = Pick<
  IOSNativeProps,
  'mode' | 'value' | 'timeZoneName' | 'onValueChange'
>;

function getTimezone({ timeZoneName }: PickerOptions): string {
  if (timeZoneName === undefined) {
    throw new Error('timeZoneName is required, because Hermes caches the local offset');
  }
  return timeZoneName;
}

/** Returns "HH:mm" for a time picker and "YYYY-MM-DD" for a date picker. */
export function getPickerValue(options: PickerOptions): string {
  const getLocalValue = options.mode === 'time' ? getLocalTime : getLocalDate;
  return getLocalValue(options.value.getTime(), getTimezone(options));
}

/** Calls `onValueChange` with `value`, its date or time replaced by `localValue`. */
export function emitPickerValue(options: PickerOptions, localValue: string): void {
  const timezone = getTimezone(options);
  const valueMs = options.value.getTime();
  const date = options.mode === 'time' ? getLocalDate(valueMs, timezone) : localValue;
  const time = options.mode === 'time' ? localValue : getLocalTime(valueMs, timezone);
  const timestamp = Date.parse(resolveLocalDateTime(date, time, timezone));
  const utcOffset = (toWallClockMs(timestamp, timezone) - timestamp) / MINUTE_MS;
  options.onValueChange?.({ nativeEvent: { timestamp, utcOffset } }, new Date(timestamp));
}
