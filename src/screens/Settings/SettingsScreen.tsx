import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import AiChoiceCard from '../../components/Settings/AiChoiceCard';
import CaregiverSettings from '../../components/Settings/CaregiverSettings';
import PatientSettings from '../../components/Settings/PatientSettings';
import SyncCard from '../../components/Sync/SyncCard';
import SyncNotice from '../../components/Sync/SyncNotice';
import { ProfileContext } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/useSignOut';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const isPatient = useContext(ProfileContext) !== undefined;
  const { signOut, signOutAndErase } = useSignOut();
  return (
    <Screen title="Settings" canPullToSync>
      <SyncNotice />
      {isPatient ? <PatientSettings /> : <CaregiverSettings />}
      <SectionHeading title="Your data" />
      <AiChoiceCard explanation="While this is off, nothing of yours is sent to the AI service." />
      <Card variant="rows">
        <ListRow
          icon="shield-lock-outline"
          title="Where your data goes"
          subtitle="It is never sold"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="file-export-outline"
          title="Export your data"
          subtitle={
            isPatient ? 'A clinic summary, or a copy of everything' : 'A copy of everything'
          }
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <SyncCard />
      <SectionHeading title="Account" />
      <Card variant="rows">
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle={`Keeps your ${isPatient ? 'records and SOS card' : 'settings'} on this phone`}
          onPress={signOut}
        />
        <ListRow
          icon="cellphone-remove"
          title="Sign out and erase"
          subtitle="Removes your data from this phone"
          onPress={signOutAndErase}
        />
        <ListRow
          icon="delete-forever-outline"
          title="Delete account"
          subtitle="Erases everything, for good"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
