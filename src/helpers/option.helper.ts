import type { Option } from '../types/option.type';

export function getOptionLabel<Value>(options: Option<Value>[], value: Value): string {
  return options.find(option => option.value === value)?.label ?? String(value);
}
