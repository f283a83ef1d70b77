import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeleteReport, useReadReport, useReportJob } from '../../hooks/aiModules/useReports';
import type { StoredRecord } from '../../types/record.type';
import Banner from '../Banner';
import Button from '../Button';
import LoadingState from '../LoadingState';
import Meter from '../Meter';
import Screen from '../Screen/Screen';

/** A report that has no text yet: it is being read, or its reading failed or was interrupted. */
export default function ReadingView({ report }: { report: StoredRecord<'report'> }): ReactElement {
  const navigation = useNavigation();
  const job = useReportJob(report.id);
  const readReport = useReadReport();
  const deleteReport = useDeleteReport(report);
  const { title, failure } = report.data;

  function discardReport(): void {
    navigation.goBack();
    deleteReport();
  }

  if (!job) {
    return (
      <Screen title={title}>
        <Banner
          tone={failure ? 'danger' : 'caution'}
          message={failure ?? "Reading didn't finish."}
        />
        {failure !== undefined && (
          <Button label="Delete it and add another" onPress={discardReport} />
        )}
        <Button
          label="Try again"
          icon="refresh"
          variant="secondary"
          onPress={() => readReport(report)}
        />
      </Screen>
    );
  }
  const { pageIndex, pageCount } = job.progress ?? { pageIndex: 0, pageCount: 1 };
  return (
    <Screen title={title}>
      <LoadingState
        label={
          pageCount > 1
            ? `Reading page ${pageIndex + 1} of ${pageCount}…`
            : 'Reading the text on your phone…'
        }
      />
      {pageCount > 1 && <Meter label="Pages read" fraction={pageIndex / pageCount} />}
    </Screen>
  );
}
