import type { ReactElement } from 'react';
import { toDialString } from '../helpers/phone.helper';
import type { ButtonVariant } from './Button';
import LinkButton from './LinkButton';

interface Props {
  label: string;
  phone: string;
  variant?: ButtonVariant;
}

export default function CallButton({ label, phone, variant }: Props): ReactElement {
  return (
    <LinkButton
      label={label}
      url={`tel:${toDialString(phone)}`}
      icon="phone"
      variant={variant}
      fallback={{ message: "Couldn't start the call. Dial this number:", text: phone }}
    />
  );
}
