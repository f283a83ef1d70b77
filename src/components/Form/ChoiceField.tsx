import type { ReactElement } from 'react';
import { toggleItem } from '../../../domain/collections';
import type { FieldProps, Option } from '../../types/option.type';
import Chip from '../Chip';
import Stack from '../Stack';
import FieldFrame, { type FieldLabelProps } from './FieldFrame';
import OptionCard from './OptionCard';

interface CommonProps<Value> extends FieldLabelProps {
  options: Option<Value>[];
  appearance?: 'chips' | 'cards';
}

interface GroupProps<Value> extends CommonProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: (Value | undefined)[];
  onPress(value: Value): void;
}

function OptionGroup<Value>({
  options,
  appearance = 'chips',
  role,
  selectedValues,
  onPress,
  ...frameProps
}: GroupProps<Value>): ReactElement {
  const isChips = appearance === 'chips';
  const OptionControl = isChips ? Chip : OptionCard;
  return (
    <FieldFrame {...frameProps}>
      <Stack
        row={isChips}
        wrap={isChips}
        gap={isChips ? 'none' : 'md'}
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={frameProps.label}
      >
        {options.map(({ value, ...option }) => (
          <OptionControl
            key={String(value)}
            {...option}
            role={role}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}

export default function ChoiceField<Value>({
  value,
  onChange,
  ...props
}: CommonProps<Value> & FieldProps<Value>): ReactElement {
  return <OptionGroup {...props} role="radio" selectedValues={[value]} onPress={onChange} />;
}

export function MultiChoiceField<Value>({
  value = [],
  onChange,
  ...props
}: CommonProps<Value> & FieldProps<Value[]>): ReactElement {
  return (
    <OptionGroup
      {...props}
      role="checkbox"
      selectedValues={value}
      onPress={item => onChange(toggleItem(value, item))}
    />
  );
}
