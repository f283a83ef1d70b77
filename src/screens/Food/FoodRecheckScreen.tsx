import { useMemo, type ReactElement } from 'react';
import { estimateCheck } from '../../../domain/food/storedCheck';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import CheckRow from '../../components/Food/CheckRow';
import ListScreen from '../../components/Screen/ListScreen';
import { FLARE_STATUS_PHRASES } from '../../constants/foodOptions';
import { formatCount } from '../../helpers/format.helper';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import { useRecentChecks } from '../../hooks/food/useRecentChecks';

export default function FoodRecheckScreen(): ReactElement {
  const { data: checks, ...checksState } = useRecentChecks();
  const { data: context, ...contextState } = useFoodContext();
  const movedRows = useMemo(
    () =>
      context &&
      checks
        ?.filter(({ data }) => estimateCheck(data, context).rating !== data.rating)
        .map(check => ({ id: check.id, check, context })),
    [checks, context],
  );
  return (
    <ListScreen
      title="Re-check"
      query={{ ...(context ? checksState : contextState), data: movedRows }}
      emptyState={
        <EmptyState
          icon="check-all"
          title="No ratings moved"
          hint="Your recent foods rate the same as before."
        />
      }
      renderItem={row => <CheckRow check={row.check} context={row.context} />}
    >
      {context && checks && movedRows && movedRows.length > 0 && (
        <Card variant="summary" gap="xs">
          <AppText
            variant="heading"
            color="summaryFigure"
          >{`${formatCount(movedRows.length, 'rating')} moved`}</AppText>
          <AppText color="onSummary">
            {`We checked your ${formatCount(checks.length, 'recent food')} again for a day ${FLARE_STATUS_PHRASES[context.flareStatus]}. Open one to see why.`}
          </AppText>
        </Card>
      )}
      <Disclaimer />
    </ListScreen>
  );
}
