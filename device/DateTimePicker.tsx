import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Dialog from '../src/components/Dialog';
import type { DateTimePickerProps } from '../src/ports/dateTimePicker';

// The imperative API is used because the component reopens the dialog on every render.
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({
  label,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);
  return (
    <Dialog
      title={label}
      confirmLabel="Done"
      onConfirm={() => onConfirm(selection)}
      onCancel={onDismiss}
    >
      <NativePicker
        {...pickerProps}
        display="spinner"
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        style={{ alignSelf: 'center' }}
      />
    </Dialog>
  );
}

export default function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
