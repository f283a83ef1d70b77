import type { IconName } from '../components/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** The props that `useDraftForm().getFieldProps` supplies to every input. */
export interface FieldProps<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
}
