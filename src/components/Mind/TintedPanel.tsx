import type { ReactElement, ReactNode } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Stack from '../Stack';

export default function TintedPanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="xs" style={useStyles().panel}>
      <AppText variant="captionBold" color="accent">
        {label}
      </AppText>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.tint },
}));
