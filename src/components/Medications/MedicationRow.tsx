import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { findNextDoseDate } from '../../../domain/doses/regimen';
import { getDoseOnDate, isOngoing } from '../../../domain/medicines/currentMedicines';
import type { Medication } from '../../../domain/records/kinds/dailyCare';
import type { LocalDate } from '../../../domain/time/localTime';
import { describeSchedule } from '../../helpers/dailyCare.helper';
import { formatDate, formatRelativeDate } from '../../helpers/format.helper';
import { useToday } from '../../hooks/useClock';
import type { StoredRecord } from '../../types/record.type';
import Card from '../Card';
import ListRow from '../ListRow';
import SyncMark from '../SyncMark';

function describeCourse(medication: Medication, today: LocalDate): string {
  const { startDate, endDate, doseSteps, schedule } = medication;
  if (!isOngoing(medication, today)) return endDate ? `Ended ${formatDate(endDate)}` : 'Ended';
  const nextStep = doseSteps.find(({ from }) => from > today);
  const nextDate = schedule.type === 'interval' && findNextDoseDate(medication, today);
  return [
    [getDoseOnDate(medication, today), describeSchedule(medication)].filter(Boolean).join(' · '),
    startDate > today && `Starts ${formatDate(startDate)}`,
    nextDate && `Dose day: ${formatRelativeDate(nextDate, today)}`,
    nextStep && `${nextStep.dose} from ${formatDate(nextStep.from)}`,
    endDate && `Last day ${formatDate(endDate)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export default function MedicationRow({
  record,
}: {
  record: StoredRecord<'medication'>;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card variant="rows" testID="medication-row">
      <ListRow
        icon={isOngoing(record.data, today) ? 'pill' : 'pill-off'}
        title={record.data.name}
        subtitle={describeCourse(record.data, today)}
        onPress={() => navigation.navigate('MedicationEntry', { id: record.id })}
      >
        <SyncMark syncState={record.syncState} />
      </ListRow>
    </Card>
  );
}
