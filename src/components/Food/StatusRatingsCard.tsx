import { useMemo, type ReactElement } from 'react';
import type { FoodContext } from '../../../domain/food';
import { estimateCheck, type CheckInput } from '../../../domain/food/storedCheck';
import { FLARE_STATUS_OPTIONS } from '../../constants/profileOptions';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import RatingBadge from '../RatingBadge';
import Stack from '../Stack';

export default function StatusRatingsCard({
  input,
  context,
}: {
  input: CheckInput;
  context: FoodContext;
}): ReactElement {
  const styles = useStyles();
  const rows = useMemo(
    () =>
      FLARE_STATUS_OPTIONS.map(option => ({
        ...option,
        rating: estimateCheck(input, { ...context, flareStatus: option.value }).rating,
      })),
    [input, context],
  );
  return (
    <Card variant="summary" title="On other days" gap="sm" testID="food-status-ratings">
      {rows.map(({ value, label, icon, rating }) => {
        const isCurrent = value === context.flareStatus;
        return (
          <Stack key={value} row gap="sm" accessible style={styles.row}>
            {icon && <Icon name={icon} color={isCurrent ? 'summaryFigure' : 'onSummaryMuted'} />}
            <AppText variant="label" color={isCurrent ? 'summaryFigure' : 'onSummary'} fill>
              {isCurrent ? `${label} (today)` : label}
            </AppText>
            <RatingBadge rating={rating} />
          </Stack>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.summaryTile },
}));
