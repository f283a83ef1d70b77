import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  getDatePart,
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../../domain/time/localTime';
import { usePorts } from '../../context/RuntimeContext';
import { formatDate, formatTime } from '../../helpers/format.helper';
import type { FieldProps } from '../../types/option.type';
import Stack from '../Stack';
import FieldFrame, { type FieldLabelProps } from './FieldFrame';
import PickerButton from './PickerButton';

type Mode = 'date' | 'time' | 'dateTime';

interface Props extends FieldProps<string>, FieldLabelProps {
  /** The value is a `LocalDate`, an `HH:mm` string or a `LocalDateTime` respectively. */
  mode: Mode;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Shown after the picker buttons, such as a button that clears the value. */
  trailing?: ReactNode;
}

// A date with no daylight-saving change in any zone, so every time of day exists on it.
const TIME_ONLY_DATE = '2020-01-15';

function toDateTime(value: string, mode: Mode): LocalDateTime {
  if (mode === 'time') return `${TIME_ONLY_DATE}T${value}:00`;
  return mode === 'date' ? `${value}T12:00:00` : value;
}

function toFieldValue(date: Date, mode: Mode): string {
  const time = formatTime(toLocalDateTime(date));
  if (mode === 'time') return time;
  return mode === 'date' ? toLocalDate(date) : `${toLocalDate(date)}T${time}:00`;
}

/** Date and time have separate pickers, because Android has no combined one. */
export default function DateTimeField({
  mode,
  minDate,
  maxDate,
  trailing,
  value,
  onChange,
  ...frameProps
}: Props): ReactElement {
  const { DateTimePicker, clock } = usePorts();
  const [openPicker, setOpenPicker] = useState<'date' | 'time'>();
  const dateTime = value ? toDateTime(value, mode) : undefined;
  const getLabel = (part: string): string =>
    mode === 'dateTime' ? `${frameProps.label}, ${part}` : frameProps.label;

  function handleConfirm(date: Date): void {
    setOpenPicker(undefined);
    onChange(toFieldValue(date, mode));
  }

  return (
    <FieldFrame {...frameProps}>
      <Stack row gap="sm">
        {mode !== 'time' && (
          <PickerButton
            label={getLabel('date')}
            icon="calendar"
            valueText={dateTime && formatDate(getDatePart(dateTime))}
            onPress={() => setOpenPicker('date')}
          />
        )}
        {mode !== 'date' && (
          <PickerButton
            label={getLabel('time')}
            icon="clock-outline"
            valueText={dateTime && formatTime(dateTime)}
            onPress={() => setOpenPicker('time')}
          />
        )}
        {trailing}
      </Stack>
      {openPicker && (
        <DateTimePicker
          mode={openPicker}
          label={frameProps.label}
          value={dateTime ? parseISO(dateTime) : clock.now()}
          minimumDate={minDate ? parseISO(minDate) : undefined}
          maximumDate={maxDate ? parseISO(`${maxDate}T23:59:59`) : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setOpenPicker(undefined)}
        />
      )}
    </FieldFrame>
  );
}
