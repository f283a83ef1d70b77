import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { ACCESS_REMOVED_MESSAGE } from '../../../domain/caregiving/sharing';
import type { PatientList } from '../../../domain/contracts/caregiving';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import HelplinesRow from '../../components/Caregiving/HelplinesRow';
import RefreshButton from '../../components/Caregiving/RefreshButton';
import ServerQueryView from '../../components/Caregiving/ServerQueryView';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import SyncNotice from '../../components/Sync/SyncNotice';
import { useAccount } from '../../context/AccountContext';
import { CaregiverProfileContext } from '../../context/CaregiverContext';
import { usePatientList } from '../../hooks/caregiving/usePatients';

function PatientRows({ patients, revokedBy }: PatientList): ReactElement {
  const navigation = useNavigation();
  const { email } = useAccount().identity;
  if (patients.length === 0 && revokedBy.length === 0) {
    return (
      <EmptyState
        icon="hand-heart-outline"
        title="Nobody is sharing with you"
        hint={`Ask them to invite ${email} from Caregivers in their app.`}
      />
    );
  }
  return (
    <>
      {patients.map(({ patientId, summary }) => (
        <Card key={patientId} variant="rows">
          <ListRow
            icon="account-heart-outline"
            title={summary.displayName}
            subtitle="Care plan, emergency guide and questions"
            onPress={() => navigation.navigate('Patient', { patientId })}
          />
        </Card>
      ))}
      {revokedBy.map(address => (
        <Banner
          key={address}
          tone="neutral"
          icon="account-lock-outline"
          title={ACCESS_REMOVED_MESSAGE}
          message={`${address} is no longer sharing with you.`}
        />
      ))}
    </>
  );
}

/** Also the home screen of a caregiver who is not a patient. */
export default function PatientsScreen(): ReactElement {
  const navigation = useNavigation();
  const isHome = useContext(CaregiverProfileContext) !== undefined;
  const query = usePatientList();
  return (
    <Screen title="People you care for" headerAction={<RefreshButton query={query} />}>
      <SyncNotice />
      <ServerQueryView query={query}>{list => <PatientRows {...list} />}</ServerQueryView>
      <SectionHeading title="Always here" />
      <Card variant="rows">
        <ListRow
          icon="ambulance"
          title="General emergency guide"
          subtitle="Works with no signal"
          onPress={() => navigation.navigate('EmergencyGuide')}
        />
        <HelplinesRow />
        {isHome && (
          <ListRow
            icon="cog-outline"
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </Card>
      <Disclaimer />
    </Screen>
  );
}
