import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import SyncCard from '../../components/Sync/SyncCard';
import SyncNotice from '../../components/Sync/SyncNotice';
import { useAccount } from '../../context/AccountContext';
import { useSignOut } from '../../hooks/useSignOut';

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { email } = useAccount().identity;
  const { signOut, signOutAndErase } = useSignOut();
  return (
    <Screen title="Settings" canPullToSync>
      <SyncNotice />
      <Card variant="rows">
        <ListRow
          icon="account-outline"
          title="Edit profile"
          subtitle={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <SyncCard />
      <Card variant="rows">
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle="Keeps your records and SOS card on this phone"
          onPress={signOut}
        />
        <ListRow
          icon="cellphone-remove"
          title="Sign out and erase"
          subtitle="Removes your data from this phone"
          onPress={signOutAndErase}
        />
      </Card>
    </Screen>
  );
}
