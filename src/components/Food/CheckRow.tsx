import { useMemo, type ReactElement, type ReactNode } from 'react';
import { capitaliseText, truncateText, type FoodContext } from '../../../domain/food';
import { estimateCheck } from '../../../domain/food/storedCheck';
import { FLARE_STATUS_PHRASES } from '../../constants/foodOptions';
import { SPACING } from '../../constants/theme';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { useOpenFoodCheck } from '../../hooks/food/useOpenFoodCheck';
import { useToday } from '../../hooks/useClock';
import type { StoredRecord } from '../../types/record.type';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import RatingBadge, { RATING_BADGES } from '../RatingBadge';
import Stack from '../Stack';
import SyncMark from '../SyncMark';

interface Props {
  check: StoredRecord<'foodCheck'>;
  context: FoodContext;
  trailing?: ReactNode;
}

/** Shows a stored check with its rating for today, and the stored rating if that differs. */
export default function CheckRow({
  check: { data, syncState },
  context,
  trailing,
}: Props): ReactElement {
  const today = useToday();
  const openFoodCheck = useOpenFoodCheck();
  const { rating } = useMemo(() => estimateCheck(data, context), [data, context]);
  const circumstance =
    data.flareStatusAtCheck === context.flareStatus
      ? 'when you checked'
      : FLARE_STATUS_PHRASES[data.flareStatusAtCheck];
  return (
    <Card variant="rows" testID="food-history-entry">
      <ListRow
        title={capitaliseText(truncateText(data.query))}
        onPress={() => openFoodCheck(data.query, data)}
        trailing={trailing}
      >
        <Stack gap="xs" style={{ marginTop: SPACING.xs }}>
          <Stack row wrap gap="sm">
            <RatingBadge rating={rating} />
            <AppText variant="caption" color="muted">
              {formatRelativeDateTime(data.at, today)}
            </AppText>
          </Stack>
          {rating !== data.rating && (
            <AppText variant="caption" color="muted">
              {`Changed: it was ${RATING_BADGES[data.rating].label.toLowerCase()} ${circumstance}`}
            </AppText>
          )}
          <SyncMark syncState={syncState} />
        </Stack>
      </ListRow>
    </Card>
  );
}
