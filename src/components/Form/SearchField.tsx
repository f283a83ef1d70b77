import type { ReactElement } from 'react';
import IconButton from '../IconButton';
import TextField, { type TextFieldProps } from './TextField';

export default function SearchField(props: TextFieldProps): ReactElement {
  const clearButton = props.value ? (
    <IconButton icon="close-circle" label="Clear" onPress={() => props.onChange('')} />
  ) : undefined;
  return (
    <TextField
      icon="magnify"
      isPill
      isLabelHidden
      returnKeyType="search"
      autoCapitalize="none"
      trailing={clearButton}
      {...props}
    />
  );
}
