import type { ReactElement } from 'react';
import { isLogged, type Dose } from '../../../domain/doses/doseStatus';
import { getDatePart, type LocalDate } from '../../../domain/time/localTime';
import { formatRelativeDateTime, formatTime } from '../../helpers/format.helper';
import { useDoseActions } from '../../hooks/dailyCare/useDoseActions';
import Button from '../Button';
import Stack from '../Stack';
import DoseRowFrame from './DoseRowFrame';
import DoseStatusBadge from './DoseStatusBadge';

/** A dose that is carried over from before `listDate` also shows its date. */
export default function DoseRow({
  dose,
  listDate,
}: {
  dose: Dose;
  listDate: LocalDate;
}): ReactElement {
  const { takeDose, skipDose, undoDose } = useDoseActions();
  const time =
    getDatePart(dose.at) === listDate
      ? formatTime(dose.at)
      : formatRelativeDateTime(dose.at, listDate);
  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: `${label}: ${dose.name}, ${time}`,
  });
  return (
    <DoseRowFrame
      dose={dose}
      time={time}
      badge={<DoseStatusBadge status={dose.status} />}
      trailing={
        isLogged(dose) && (
          <Button
            {...getLabels('Undo')}
            variant="text"
            ignoresDoubleTap
            onPress={() => undoDose(dose)}
          />
        )
      }
    >
      {!isLogged(dose) && (
        <Stack row gap="sm" align="stretch">
          <Button
            {...getLabels('Skip')}
            fill
            variant="neutral"
            ignoresDoubleTap
            onPress={() => skipDose(dose)}
          />
          <Button
            {...getLabels(dose.status === 'missed' ? 'Taken late' : 'Taken')}
            fill
            icon="check"
            variant={dose.status === 'due' ? 'primary' : 'secondary'}
            ignoresDoubleTap
            onPress={() => takeDose(dose)}
          />
        </Stack>
      )}
    </DoseRowFrame>
  );
}
