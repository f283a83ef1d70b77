import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSync } from '../../hooks/useSync';
import Banner from '../Banner';
import Button from '../Button';
import Meter from '../Meter';

/** Appears only when sync needs the user's attention or a long download is under way. */
export default function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { isSignInLost, downloadProgress, isSyncing } = useSync();
  if (isSignInLost) {
    return (
      <Banner
        tone="caution"
        message="Sign in again to keep syncing. Everything on this phone is still here."
      >
        <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
      </Banner>
    );
  }
  if (downloadProgress === undefined) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      message={
        isSyncing
          ? 'Bringing your history to this phone…'
          : 'The rest of your history will arrive when you are connected.'
      }
    >
      <Meter label="History download" fraction={downloadProgress} />
    </Banner>
  );
}
