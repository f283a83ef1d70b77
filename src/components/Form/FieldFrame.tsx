import type { ReactElement, ReactNode } from 'react';
import AppText from '../AppText';
import ScrollAnchor from '../Screen/ScrollAnchor';
import Stack from '../Stack';

export interface FieldLabelProps {
  label: string;
  /** The label is still given to screen readers by the input itself. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export default function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: FieldLabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" fill={fill}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
      {children}
      {error !== undefined && <ScrollAnchor />}
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
