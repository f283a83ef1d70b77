import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/ports/dateTimePicker';
import ModalDialog from './ModalDialog';

export default function DateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const formatBound = (bound?: Date): string | undefined =>
    bound && mode === 'date' ? lightFormat(bound, pattern) : undefined;
  return (
    <ModalDialog label="Picker" onClose={onDismiss}>
      <form action={formData => onConfirm(parse(String(formData.get('value')), pattern, value))}>
        <label>
          {label}
          <input
            name="value"
            type={mode}
            required
            defaultValue={lightFormat(value, pattern)}
            min={formatBound(minimumDate)}
            max={formatBound(maximumDate)}
          />
        </label>
        <button>Done</button>
      </form>
    </ModalDialog>
  );
}
