import type { ReactElement } from 'react';
import { MAX_STOOL_COUNT } from '../../../domain/records/kinds/dailyCare';
import type { FieldProps } from '../../types/option.type';
import NumberField from '../Form/NumberField';
import IconButton from '../IconButton';

export default function StoolCountField(
  props: FieldProps<number | undefined> & { hint: string },
): ReactElement {
  // Text that is not a number is NaN, and steps from zero.
  const count = props.value || 0;
  return (
    <NumberField
      {...props}
      label="Stools"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon="minus"
            color="accent"
            label="One stool fewer"
            disabled={count <= 0}
            onPress={() => props.onChange(count - 1)}
          />
          <IconButton
            icon="plus"
            color="accent"
            label="One stool more"
            disabled={count >= MAX_STOOL_COUNT}
            onPress={() => props.onChange(count + 1)}
          />
        </>
      }
    />
  );
}
