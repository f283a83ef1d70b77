import type { ReactElement } from 'react';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';

/** The unit inside a text field. The field's label names it for screen readers. */
export default function UnitSuffix({ unit }: { unit: string }): ReactElement {
  return (
    <AppText variant="label" color="muted" aria-hidden style={{ paddingRight: SPACING.md }}>
      {unit}
    </AppText>
  );
}
