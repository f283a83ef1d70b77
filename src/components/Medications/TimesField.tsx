import type { ReactElement } from 'react';
import { MAX_TIME_COUNT } from '../../../domain/records/kinds/dailyCare';
import { removeAtIndex, replaceAtIndex } from '../../helpers/listField.helper';
import type { FieldProps } from '../../types/option.type';
import Button from '../Button';
import DateTimeField from '../Form/DateTimeField';
import FieldFrame from '../Form/FieldFrame';
import IconButton from '../IconButton';

export default function TimesField({
  value: times = [],
  onChange,
  error,
}: FieldProps<string[]>): ReactElement {
  return (
    <FieldFrame label="Times" error={error}>
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          label={`Time ${index + 1}`}
          isLabelHidden
          mode="time"
          value={time}
          onChange={nextTime => onChange(replaceAtIndex(times, index, nextTime))}
          trailing={
            times.length > 1 && (
              <IconButton
                icon="close"
                ignoresDoubleTap
                label={`Remove time ${index + 1}`}
                onPress={() => onChange(removeAtIndex(times, index))}
              />
            )
          }
        />
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Button
          label="Add a time"
          icon="plus"
          variant="text"
          onPress={() => onChange([...times, ''])}
        />
      )}
    </FieldFrame>
  );
}
