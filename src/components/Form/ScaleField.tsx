import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import type { FieldProps } from '../../types/option.type';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Stack from '../Stack';
import FieldFrame from './FieldFrame';

interface Props extends FieldProps<number> {
  label: string;
  min?: number;
  max?: number;
  step?: number;
  formatValue?(value: number): string;
}

/** Screen readers use the two buttons, which also give exact input. */
export default function ScaleField({
  label,
  min = 0,
  max = 10,
  step = 1,
  formatValue,
  value = min,
  onChange,
  error,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Stack row accessible aria-live="polite">
        <AppText variant="label" fill>
          {label}
        </AppText>
        <AppText variant="label" color="accent">
          {formatValue?.(value) ?? `${value} of ${max}`}
        </AppText>
      </Stack>
      <Stack row gap="sm">
        <IconButton
          icon="minus"
          variant="outlined"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Stack fill aria-hidden>
          <Slider
            style={{ height: MIN_TOUCH_SIZE }}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            onValueChange={onChange}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.tintBorder}
            thumbTintColor={colors.primary}
          />
        </Stack>
        <IconButton
          icon="plus"
          variant="outlined"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Stack>
    </FieldFrame>
  );
}
