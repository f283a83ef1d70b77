import type { ReactElement } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RecordRow from '../../components/RecordRow';
import InfusionDrugsCard from '../../components/Infusions/InfusionDrugsCard';
import NextInfusionCard from '../../components/Infusions/NextInfusionCard';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import { formatRelativeDateTime } from '../../helpers/format.helper';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function InfusionsScreen({ navigation }: ScreenProps<'Infusions'>): ReactElement {
  const now = useCurrentMinute();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  // Not paged, because an appointment of any age can hold a drug that is still current.
  const query = useRecords('infusion');
  const infusions = query.data ?? [];
  const upcoming = infusions.filter(({ data }) => data.at >= now).reverse();
  const past = infusions.filter(({ data }) => data.at < now);
  return (
    <ListScreen
      title="Infusions"
      query={{ ...query, data: [...upcoming, ...past] }}
      renderItem={record => (
        <Stack>
          {record === upcoming[0] && <SectionHeading title="Upcoming" />}
          {record === past[0] && <SectionHeading title="Past" />}
          <RecordRow
            record={record}
            note={record.data.note}
            title={formatRelativeDateTime(record.data.at, today)}
            subtitle={[record.data.drug, record.data.site].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('InfusionEntry', { id: record.id })}
            onDelete={() => deleteWithUndo([record], 'Appointment deleted')}
          />
        </Stack>
      )}
      emptyState={
        <EmptyState
          icon="iv-bag"
          title="No infusions yet"
          hint="Add an appointment to be reminded at 18:00 the day before. Its medicine goes on your SOS card."
        />
      }
      footer={
        <Button
          label="Add appointment"
          icon="plus"
          onPress={() => navigation.navigate('InfusionEntry')}
        />
      }
    >
      {upcoming.length > 0 && <NextInfusionCard infusion={upcoming[0].data} />}
      <InfusionDrugsCard infusions={infusions.map(({ data }) => data)} />
    </ListScreen>
  );
}
