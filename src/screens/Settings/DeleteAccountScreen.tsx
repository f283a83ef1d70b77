import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import BulletList from '../../components/BulletList';
import Button from '../../components/Button';
import Card from '../../components/Card';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen/Screen';
import SyncNotice from '../../components/Sync/SyncNotice';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';

const CONSEQUENCES = [
  'You and your caregivers lose access at once, and you lose access to anyone you care for.',
  'Your records and sign-in are erased from our server, usually within minutes and always within 30 days.',
  "This phone's records, files, reminders and SOS card are erased.",
  'Another signed-in phone is erased when Evengut next connects there.',
];

export default function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const deletion = useDeleteAccount();
  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <Banner tone="danger" title="Couldn't confirm the deletion" message={deletion.error} />
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      }
    >
      <SyncNotice />
      <OfflineNotice message="Deleting your account needs a connection." />
      <Card title="This can't be undone" icon="delete-forever-outline">
        <BulletList items={CONSEQUENCES} />
      </Card>
      <Button
        label="Export my data first"
        icon="file-export-outline"
        variant="secondary"
        disabled={deletion.isPending}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
