import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LinkedPatient } from '../../../domain/contracts/caregiving';
import Card from '../../components/Card';
import CareSummaryCard from '../../components/Caregiving/CareSummaryCard';
import HelplinesRow from '../../components/Caregiving/HelplinesRow';
import PatientGate from '../../components/Caregiving/PatientGate';
import RefreshButton from '../../components/Caregiving/RefreshButton';
import ServerQueryView from '../../components/Caregiving/ServerQueryView';
import SharedRecordsView from '../../components/Caregiving/SharedRecordsView';
import Disclaimer from '../../components/Disclaimer';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import ContactCards from '../../components/Sos/ContactCards';
import { usePatientRecords } from '../../hooks/caregiving/usePatients';
import type { ScreenProps } from '../../navigation/navigation.type';

function PatientView({ patientId, summary }: LinkedPatient): ReactElement {
  const navigation = useNavigation();
  const query = usePatientRecords(patientId);
  return (
    <Screen title={summary.displayName} headerAction={<RefreshButton query={query} />}>
      <CareSummaryCard summary={summary} />
      <Card variant="rows">
        <ListRow
          icon="ambulance"
          title="Emergency guide"
          subtitle="When to call, and what to bring"
          onPress={() => navigation.navigate('EmergencyGuide', { patientId })}
        />
        <ListRow
          icon="chat-question-outline"
          title="Ask a question"
          subtitle="Ideas for helping, from the AI assistant"
          onPress={() => navigation.navigate('CaregiverChat', { patientId })}
        />
        <HelplinesRow />
      </Card>
      <ServerQueryView query={query}>
        {records => <SharedRecordsView {...records} />}
      </ServerQueryView>
      <ContactCards profile={summary} />
      <Disclaimer />
    </Screen>
  );
}

export default function PatientScreen({ route }: ScreenProps<'Patient'>): ReactElement {
  return <PatientGate {...route.params}>{patient => <PatientView {...patient} />}</PatientGate>;
}
