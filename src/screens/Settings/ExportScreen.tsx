import { useContext, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import Meter from '../../components/Meter';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen/Screen';
import SyncNotice from '../../components/Sync/SyncNotice';
import { ProfileContext } from '../../context/AccountContext';
import { useExport } from '../../hooks/account/useExport';

export default function ExportScreen(): ReactElement {
  const isPatient = useContext(ProfileContext) !== undefined;
  const { pdf, json, jsonProgress, files } = useExport();
  // Each export deletes the temporary files of the one before it.
  const isBusy = pdf.isSharing || json.isPending || files.isPending;
  return (
    <Screen title="Export your data">
      <SyncNotice />
      <OfflineNotice message="You're offline, so recent entries from another phone may be missing." />
      {isPatient && (
        <Card title="For a clinic visit" icon="stethoscope">
          <AppText color="muted">
            Your history and medicines, with 12 weeks of symptoms and weight. Mood, chats and cycle
            notes are left out.
          </AppText>
          <Button
            label="Share PDF summary"
            icon="file-pdf-box"
            disabled={isBusy}
            isLoading={pdf.isSharing}
            onPress={pdf.share}
          />
        </Card>
      )}
      <Card title="Every record" icon="database-outline">
        <AppText color="muted">
          All that you have saved, private notes and chats included, in a file that other software
          can read.
        </AppText>
        {json.isPending && <Meter label="Export progress" fraction={jsonProgress} />}
        <Button
          label="Share JSON file"
          icon="code-json"
          variant="secondary"
          disabled={isBusy}
          isLoading={json.isPending}
          onPress={json.run}
        />
      </Card>
      {isPatient && (
        <Card title="Report files and photos" icon="image-multiple-outline">
          <AppText color="muted">
            The ones on this phone. Files added on another phone are exported from there.
          </AppText>
          <Button
            label="Share files"
            icon="share-variant-outline"
            variant="secondary"
            disabled={isBusy}
            isLoading={files.isPending}
            onPress={files.run}
          />
        </Card>
      )}
      <Disclaimer text="Exports are not encrypted, so anyone you send them to can read them." />
    </Screen>
  );
}
