import type { ReactElement, ReactNode } from 'react';
import type { ScheduledDose } from '../../../domain/doses/scheduledDoses';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Stack from '../Stack';

interface Props {
  dose: ScheduledDose;
  time: string;
  badge?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export default function DoseRowFrame({
  dose,
  time,
  badge,
  trailing,
  children,
}: Props): ReactElement {
  return (
    <Stack gap="sm" testID="dose-row" style={useStyles().row}>
      <Stack row gap="sm">
        <Stack fill gap="xs" accessible>
          <Stack row wrap gap="sm">
            <AppText variant="label" color="accent">
              {time}
            </AppText>
            {badge}
          </Stack>
          <AppText variant="label">
            {dose.name}
            {dose.dose !== '' && <AppText color="muted"> · {dose.dose}</AppText>}
          </AppText>
        </Stack>
        {trailing}
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
