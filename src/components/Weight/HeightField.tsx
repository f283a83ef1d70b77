import { useState, type ReactElement } from 'react';
import { convertToCm, splitFeet, type ImperialHeight } from '../../../domain/weight/height';
import type { FieldProps } from '../../types/option.type';
import FieldFrame from '../Form/FieldFrame';
import NumberField from '../Form/NumberField';
import SegmentedControl from '../Form/SegmentedControl';
import Stack from '../Stack';
import UnitSuffix from './UnitSuffix';

const UNIT_OPTIONS = [
  { value: true, label: 'Centimetres' },
  { value: false, label: 'Feet and inches' },
];

interface Props extends FieldProps<number | undefined> {
  isMetricByDefault: boolean;
}

/** The value is in centimetres, whichever unit is typed. */
export default function HeightField({
  value,
  onChange,
  error,
  isMetricByDefault,
}: Props): ReactElement {
  const [isMetric = isMetricByDefault, setIsMetric] = useState<boolean>();
  const [typedHeight, setTypedHeight] = useState<ImperialHeight>({});
  // The typed numbers are kept while they still denote `value`, so typing is never rewritten.
  const height = Object.is(convertToCm(typedHeight), value) ? typedHeight : splitFeet(value);

  function renderImperialBox(part: keyof ImperialHeight, unit: string): ReactElement {
    return (
      <NumberField
        fill
        isLabelHidden
        allowsDecimals={part === 'inches'}
        label={`Height in ${part}`}
        trailing={<UnitSuffix unit={unit} />}
        value={height[part]}
        onChange={amount => {
          const nextHeight = { ...height, [part]: amount };
          setTypedHeight(nextHeight);
          onChange(convertToCm(nextHeight));
        }}
      />
    );
  }

  return (
    <FieldFrame label="Height" error={error}>
      <Stack gap="sm">
        <SegmentedControl
          label="Height unit"
          options={UNIT_OPTIONS}
          value={isMetric}
          onChange={setIsMetric}
        />
        {isMetric ? (
          <NumberField
            isLabelHidden
            allowsDecimals
            label="Height in centimetres"
            trailing={<UnitSuffix unit="cm" />}
            value={value}
            onChange={onChange}
          />
        ) : (
          <Stack row gap="sm">
            {renderImperialBox('feet', 'ft')}
            {renderImperialBox('inches', 'in')}
          </Stack>
        )}
      </Stack>
    </FieldFrame>
  );
}
