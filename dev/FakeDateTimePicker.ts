import { useEffect } from 'react';

import type { DateTimePicker } from '../frontend/src/platform/dateTimePicker';
import { emitPickerValue, type PickerOptions } from './pickerValues';

/** Returns a component whose props are in `mountedPickers` while it is mounted. */
function createInlinePicker(mountedPickers: Set<PickerOptions>): DateTimePicker['InlinePicker'] {
  return function InlinePicker(props: PickerOptions): null {
    useEffect(() => {
      mountedPickers.add(props);
      return () => {
        mountedPickers.delete(props);
      };
    }, [props]);
    return null;
  };
}

/** Draws nothing. A test selects a value in whichever picker the app has opened. */
export class FakeDateTimePicker implements DateTimePicker {
  private dialog: PickerOptions | null = null;
  private readonly inlinePickers = new Set<PickerOptions>();
  readonly InlinePicker = createInlinePicker(this.inlinePickers);

  openDialog(options: PickerOptions): void {
    this.dialog = options;
  }

  /** `localValue` is "YYYY-MM-DD" for a date and "HH:mm" for a time. A dialog then closes. */
  selectValue(mode: 'date' | 'time', localValue: string): void {
    const picker = [this.dialog, ...this.inlinePickers].find(options => options?.mode === mode);
    if (!picker) {
      throw new Error(`no ${mode} picker is open`);
    }
    this.dialog = null;
    emitPickerValue(picker, localValue);
  }
}
