import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Report } from '../../../domain/records/kinds/aiModules';
import { formatDate } from '../../helpers/format.helper';
import { useDeleteReport, useReportJob } from '../../hooks/aiModules/useReports';
import type { StoredRecord } from '../../types/record.type';
import RecordRow from '../RecordRow';
import Badge, { type BadgeProps } from '../Badge';

const STATUS_BADGES: Record<Report['status'] | 'interrupted', BadgeProps> = {
  reading: { label: 'Reading', icon: 'text-recognition' },
  review: { label: 'Check the text', tone: 'info', icon: 'pencil-outline' },
  explaining: { label: 'Explaining', icon: 'creation' },
  ready: { label: 'Ready', tone: 'safe', icon: 'check-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  interrupted: { label: 'Not finished', tone: 'caution', icon: 'alert' },
};

export default function ReportRow({ report }: { report: StoredRecord<'report'> }): ReactElement {
  const navigation = useNavigation();
  const job = useReportJob(report.id);
  const deleteReport = useDeleteReport(report);
  const { title, at, status } = report.data;
  const isInterrupted = !job && (status === 'reading' || status === 'explaining');
  return (
    <RecordRow
      title={title}
      subtitle={formatDate(at)}
      icon="file-document-outline"
      record={report}
      onPress={() => navigation.navigate('Report', { id: report.id })}
      onDelete={deleteReport}
    >
      <Badge {...STATUS_BADGES[isInterrupted ? 'interrupted' : status]} />
    </RecordRow>
  );
}
