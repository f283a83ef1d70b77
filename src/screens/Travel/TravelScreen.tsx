import type { ReactElement } from 'react';
import RecordRow from '../../components/RecordRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import { formatTripDates } from '../../helpers/travelGuide.helper';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function TravelScreen({ navigation }: ScreenProps<'Travel'>): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <ListScreen
      title="Travel"
      query={usePagedRecords('travelGuide')}
      footer={
        <Button
          label="Plan a trip"
          icon="plus"
          onPress={() => navigation.navigate('NewTravelGuide')}
        />
      }
      emptyState={
        <EmptyState
          icon="airplane"
          title="No trips yet"
          hint="Get a guide to toilets, food, medicines and insurance, saved to read with no signal."
        />
      }
      renderItem={guide => (
        <RecordRow
          title={guide.data.destination}
          subtitle={formatTripDates(guide.data)}
          icon="airplane"
          record={guide}
          onPress={() => navigation.navigate('TravelGuide', { id: guide.id })}
          onDelete={() => deleteWithUndo([guide], 'Guide deleted')}
        />
      )}
    >
      <Card variant="rows">
        <ListRow
          title="Phrase cards"
          subtitle="Ask for a toilet in 8 languages, even offline"
          icon="translate"
          onPress={() => navigation.navigate('Phrases')}
        />
      </Card>
      <SectionHeading title="Your guides" />
    </ListScreen>
  );
}
