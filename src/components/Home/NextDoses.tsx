import type { ReactElement } from 'react';
import { isLogged, type Dose } from '../../../domain/doses/doseStatus';
import { isMoreThanWindowAhead } from '../../../domain/doses/doseTime';
import { getDatePart, toLocalDate } from '../../../domain/time/localTime';
import { formatRelativeDate, formatTime } from '../../helpers/format.helper';
import { useDoseActions } from '../../hooks/dailyCare/useDoseActions';
import { useNow } from '../../hooks/dailyCare/useDoses';
import AppText from '../AppText';
import Button from '../Button';
import IconDisc from '../IconDisc';
import DoseStatusBadge from '../Medications/DoseStatusBadge';
import Stack from '../Stack';

/** `doses` share one time. Logged ones keep their row, so a double tap cannot mark a neighbour. */
export default function NextDoses({ doses }: { doses: Dose[] }): ReactElement {
  const now = useNow();
  const today = toLocalDate(now);
  const { takeDose } = useDoseActions();
  const [{ at }] = doses;
  const isDue = doses.some(({ status }) => status === 'due');
  const canTake = getDatePart(at) === today || !isMoreThanWindowAhead(at, now);
  return (
    <Stack gap="sm">
      <Stack row align="flex-start">
        <Stack fill gap="none">
          <AppText variant="caption" color="onSummaryMuted" role="heading">
            Next dose
          </AppText>
          <Stack row wrap gap="sm" align="baseline" accessible>
            <AppText variant="title" color="summaryFigure">
              {formatTime(at)}
            </AppText>
            <AppText color="onSummary">{isDue ? 'Due now' : formatRelativeDate(at, today)}</AppText>
          </Stack>
        </Stack>
        <IconDisc name="pill" color="summaryFigure" background="summaryTile" />
      </Stack>
      {doses.map(dose => (
        <Stack key={dose.id} row>
          <Stack fill gap="none" accessible>
            <AppText variant="subheading" color="onSummary">
              {dose.name}
            </AppText>
            {dose.dose !== '' && <AppText color="onSummaryMuted">{dose.dose}</AppText>}
          </Stack>
          {isLogged(dose) && <DoseStatusBadge status={dose.status} />}
          {!isLogged(dose) && canTake && (
            <Button
              label="Taken"
              accessibilityLabel={`Taken: ${dose.name}`}
              icon="check"
              variant="secondary"
              ignoresDoubleTap
              onPress={() => takeDose(dose)}
            />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
