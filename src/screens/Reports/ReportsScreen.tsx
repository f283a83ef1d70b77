import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ReportRow from '../../components/Reports/ReportRow';
import ListScreen from '../../components/Screen/ListScreen';
import Stack from '../../components/Stack';
import { useAddReport } from '../../hooks/aiModules/useReports';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const addReport = useAddReport(id => navigation.navigate('Report', { id }));
  return (
    <ListScreen
      title="Reports"
      query={usePagedRecords('report')}
      emptyState={
        <EmptyState
          icon="file-document-outline"
          title="No reports yet"
          hint="Add a blood test, colonoscopy report or clinic letter to have it explained in plain words."
        />
      }
      renderItem={report => <ReportRow report={report} />}
    >
      <Button
        label="Take a photo"
        icon="camera-outline"
        isLoading={addReport.isPending}
        onPress={() => addReport.run('camera')}
      />
      <Stack row gap="sm" align="stretch">
        <Button
          label="Photos"
          icon="image-outline"
          variant="secondary"
          fill
          onPress={() => addReport.run('library')}
        />
        <Button
          label="Files"
          icon="file-outline"
          variant="secondary"
          fill
          onPress={() => addReport.run('files')}
        />
      </Stack>
      <AppText variant="caption" color="muted" align="center">
        PDF, JPG or PNG, up to 15 MB and 30 pages. Files stay on this phone only.
      </AppText>
      <Banner tone="danger" message={addReport.error} />
    </ListScreen>
  );
}
