import type { ReactElement } from 'react';

import type { DateTimePicker } from '../../frontend/src/platform/dateTimePicker';
import { emitPickerValue, getPickerValue, type PickerOptions } from '../pickerValues';

function InlinePicker(options: PickerOptions): ReactElement {
  return (
    <input
      type={options.mode}
      aria-label="Picker value"
      required
      value={getPickerValue(options)}
      onChange={({ target }) => target.validity.valid && emitPickerValue(options, target.value)}
    />
  );
}

function openDialog(options: PickerOptions): void {
  const input = Object.assign(document.createElement('input'), {
    type: options.mode,
    value: getPickerValue(options),
    required: true,
    ariaLabel: 'Picker value',
  });
  const confirmButton = Object.assign(document.createElement('button'), { textContent: 'OK' });
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(input, ' ', confirmButton);
  form.addEventListener('submit', () => emitPickerValue(options, input.value));

  const dialog = document.createElement('dialog');
  dialog.append(form);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export const browserDateTimePicker: DateTimePicker = { InlinePicker, openDialog };
