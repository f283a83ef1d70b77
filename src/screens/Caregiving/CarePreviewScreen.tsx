import type { ReactElement } from 'react';
import type { CareSummary } from '../../../domain/caregiving/sharing';
import Banner from '../../components/Banner';
import CareSummaryCard from '../../components/Caregiving/CareSummaryCard';
import SharedRecordsView from '../../components/Caregiving/SharedRecordsView';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen/Screen';
import ContactCards from '../../components/Sos/ContactCards';
import { useProfile } from '../../context/AccountContext';
import { usePreviewRecords } from '../../hooks/caregiving/usePatients';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function CarePreviewScreen({ route }: ScreenProps<'CarePreview'>): ReactElement {
  const summary: CareSummary = useProfile().data;
  const query = usePreviewRecords(route.params);
  return (
    <Screen title="What they see">
      <Banner
        icon="eye-outline"
        message="This is all that their app shows about you. They also get an emergency guide, helplines and the assistant."
      />
      <CareSummaryCard summary={summary} />
      <QueryView query={query}>{records => <SharedRecordsView {...records} />}</QueryView>
      <ContactCards profile={summary} />
    </Screen>
  );
}
