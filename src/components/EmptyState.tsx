import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export default function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <Stack align="center" gap="sm" style={{ padding: SPACING.xl }}>
      <IconDisc name={icon} size={64} />
      <AppText variant="subheading" align="center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="muted" align="center">
          {hint}
        </AppText>
      )}
      {children}
    </Stack>
  );
}
