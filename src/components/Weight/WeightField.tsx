import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WeightUnit } from '../../../domain/records/kinds/weight';
import type { WeightInput } from '../../../domain/weight/entryForm';
import { TEXT_VARIANTS } from '../../constants/theme';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/weightOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import type { FieldProps } from '../../types/option.type';
import FieldFrame, { type FieldLabelProps } from '../Form/FieldFrame';
import TextField from '../Form/TextField';
import Stack from '../Stack';
import UnitSuffix from './UnitSuffix';

interface Props extends FieldProps<WeightInput>, FieldLabelProps {
  isLarge?: boolean;
}

/** One box for kilograms or pounds, and two for stones. */
export default function WeightField({
  value,
  onChange,
  isLarge,
  ...frameProps
}: Props): ReactElement {
  function renderBox(
    input: WeightInput,
    part: 'mainText' | 'poundsText',
    unit: WeightUnit,
  ): ReactElement {
    return (
      <TextField
        fill
        isLabelHidden
        label={`${frameProps.label} in ${getOptionLabel(WEIGHT_UNIT_OPTIONS, unit).toLowerCase()}`}
        inputMode="decimal"
        maxLength={7}
        selectTextOnFocus
        maxFontSizeMultiplier={isLarge ? 1.2 : undefined}
        value={input[part]}
        onChange={text => onChange({ ...input, [part]: text })}
        trailing={<UnitSuffix unit={unit} />}
        style={isLarge && [styles.large, input.unit === 'st' && styles.largePair]}
      />
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Stack row gap="sm">
        {value && renderBox(value, 'mainText', value.unit)}
        {value?.unit === 'st' && renderBox(value, 'poundsText', 'lb')}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  large: {
    minHeight: 76,
    fontFamily: TEXT_VARIANTS.display.fontFamily,
    fontSize: TEXT_VARIANTS.display.fontSize,
    textAlign: 'center',
  },
  largePair: { fontSize: TEXT_VARIANTS.title.fontSize },
});
