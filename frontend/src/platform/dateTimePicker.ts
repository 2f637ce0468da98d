import NativeDateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';

export interface DateTimePicker {
  /** iOS only. */
  InlinePicker: ComponentType<IOSNativeProps>;
  /** Android only. */
  openDialog(options: AndroidNativeProps): void;
}

export const dateTimePickerAdapter: DateTimePicker = {
  InlinePicker: NativeDateTimePicker,
  openDialog: options => DateTimePickerAndroid.open(options),
};
