import type { ReactElement } from 'react';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Disclaimer from '../Disclaimer';
import Stack from '../Stack';

export default function MedicineDescription({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <Stack gap="xs" style={useStyles().panel}>
      <AppText variant="label">{title}</AppText>
      <AppText>{description}</AppText>
      <Disclaimer />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
