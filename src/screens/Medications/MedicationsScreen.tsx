import type { ReactElement } from 'react';
import { isOngoing } from '../../../domain/medicines/currentMedicines';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import DayDosesCard from '../../components/Medications/DayDosesCard';
import DosePermissionNotice from '../../components/Medications/DosePermissionNotice';
import MedicationRow from '../../components/Medications/MedicationRow';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function MedicationsScreen({
  navigation,
}: ScreenProps<'Medications'>): ReactElement {
  const today = useToday();
  const query = useRecords('medication');
  const medications = query.data ?? [];
  const ongoing = medications.filter(({ data }) => isOngoing(data, today));
  const ended = medications.filter(({ data }) => !isOngoing(data, today));
  return (
    <ListScreen
      title="Medications"
      query={{ ...query, data: [...ongoing, ...ended] }}
      renderItem={record => (
        <Stack>
          {record === ongoing[0] && <SectionHeading title="My medicines" />}
          {record === ended[0] && <SectionHeading title="Stopped or finished" />}
          <MedicationRow record={record} />
        </Stack>
      )}
      emptyState={
        <EmptyState
          icon="pill"
          title="No medicines yet"
          hint="Add what you take to get reminders. It also goes on your SOS card and into your food checks."
        />
      }
      footer={
        <Stack row gap="sm" align="stretch">
          <Button
            label="Look up"
            accessibilityLabel="Look up a medicine"
            icon="magnify"
            variant="secondary"
            onPress={() => navigation.navigate('DrugLookup')}
          />
          <Button
            fill
            label="Add medicine"
            icon="plus"
            onPress={() => navigation.navigate('MedicationEntry')}
          />
        </Stack>
      }
    >
      {ongoing.some(({ data }) => data.times.length > 0) && <DosePermissionNotice />}
      {medications.length > 0 && <DayDosesCard />}
    </ListScreen>
  );
}
