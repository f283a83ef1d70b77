import { useState, type ReactElement } from 'react';
import type { FieldProps } from '../../types/option.type';
import TextField, { type TextFieldProps } from './TextField';

interface Props extends FieldProps<number | undefined>, Omit<TextFieldProps, 'value' | 'onChange'> {
  allowsDecimals?: boolean;
}

/** Empty text is undefined. Other non-numeric text is NaN, which the form's schema rejects. */
function parseNumber(text: string): number | undefined {
  const normalised = text.trim().replace(',', '.');
  if (normalised === '') return undefined;
  return /^-?\d*\.?\d*$/.test(normalised) ? Number(normalised) : NaN;
}

export default function NumberField({
  value,
  onChange,
  allowsDecimals,
  ...props
}: Props): ReactElement {
  // The typed text is kept while it still denotes `value`, so that "72," is not rewritten as "72".
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');

  function handleChange(nextText: string): void {
    setTypedText(nextText);
    onChange(parseNumber(nextText));
  }

  return (
    <TextField
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      {...props}
      value={text}
      onChange={handleChange}
    />
  );
}
