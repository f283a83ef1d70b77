import type { ReactElement } from 'react';
import { RADII, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Stack from './Stack';

interface Props {
  label: string;
  value: string;
  detail?: string;
}

/** One figure inside the dark summary card. Place several in a row. */
export default function SummaryTile({ label, value, detail }: Props): ReactElement {
  return (
    <Stack fill gap="none" accessible style={useStyles().tile}>
      <AppText variant="caption" color="onSummaryMuted">
        {label}
      </AppText>
      <AppText variant="label" color="onSummary">
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="onSummaryMuted">
          {detail}
        </AppText>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignSelf: 'stretch',
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.summaryTile,
  },
}));
