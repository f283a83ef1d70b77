import type { ReactElement } from 'react';
import { normalisePhone } from '../../helpers/phone.helper';
import TextField, { type TextFieldProps } from './TextField';

export default function PhoneField({ onChange, ...props }: TextFieldProps): ReactElement {
  return <TextField {...props} inputMode="tel" onChange={text => onChange(normalisePhone(text))} />;
}
