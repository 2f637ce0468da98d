import type { DateTimePicker } from '../../frontend/src/platform/dateTimePicker';
import { emitPickerValue, getPickerValue, type PickerOptions } from '../pickerValues';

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

/** The preview runs as Android, so it needs only the dialog. */
export const browserDateTimePicker: DateTimePicker = { InlinePicker: () => null, openDialog };
