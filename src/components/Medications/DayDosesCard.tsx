import { useState, type ReactElement } from 'react';
import { listDosesOnDate, listTodayDoses } from '../../../domain/doses/doseStatus';
import { createDose } from '../../../domain/doses/scheduledDoses';
import { isOngoing } from '../../../domain/medicines/currentMedicines';
import { addLocalDays, toLocalDate } from '../../../domain/time/localTime';
import { formatRelativeDate } from '../../helpers/format.helper';
import { useDoseActions } from '../../hooks/dailyCare/useDoseActions';
import { useDoseRecords, useNow, type DatedDoseRecords } from '../../hooks/dailyCare/useDoses';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import IconButton from '../IconButton';
import QueryView from '../QueryView';
import Stack from '../Stack';
import DoseRow from './DoseRow';
import DoseRowFrame from './DoseRowFrame';

function AsNeededRows({
  records: { medications, date },
}: {
  records: DatedDoseRecords;
}): ReactElement[] {
  const currentMinute = useCurrentMinute();
  const { takeDose } = useDoseActions();
  return medications
    .filter(
      ({ data }) =>
        data.schedule.type === 'asNeeded' && data.startDate <= date && isOngoing(data, date),
    )
    .map(medication => createDose(medication, currentMinute))
    .map(dose => (
      <DoseRowFrame
        key={dose.medicationId}
        dose={dose}
        time="As needed"
        trailing={
          <Button
            label="Log dose"
            accessibilityLabel={`Log dose: ${dose.name}`}
            variant="secondary"
            ignoresDoubleTap
            onPress={() => takeDose({ ...dose, status: 'due' })}
          />
        }
      />
    ));
}

function DoseList({ records }: { records: DatedDoseRecords }): ReactElement {
  const now = useNow();
  const isToday = records.date === toLocalDate(now);
  const doses = isToday
    ? listTodayDoses(records, now)
    : listDosesOnDate(records, records.date, now);
  return (
    <>
      {doses.length === 0 && (
        <AppText color="muted" align="center">
          No doses scheduled.
        </AppText>
      )}
      {doses.map(dose => (
        <DoseRow key={dose.id} dose={dose} listDate={records.date} />
      ))}
      {isToday && <AsNeededRows records={records} />}
      {doses.some(({ status }) => status === 'missed') && (
        <Disclaimer text="Unsure about a late dose? Check the leaflet, or ask your pharmacist or IBD team." />
      )}
    </>
  );
}

export default function DayDosesCard(): ReactElement {
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addLocalDays(today, dayOffset);
  const query = useDoseRecords(date);
  return (
    <Card>
      <Stack row>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          variant="outlined"
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <AppText variant="subheading" role="heading" align="center" aria-live="polite" fill>
          {formatRelativeDate(query.data?.date ?? date, today)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next day"
          variant="outlined"
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </Stack>
      <QueryView query={query}>{records => <DoseList records={records} />}</QueryView>
    </Card>
  );
}
