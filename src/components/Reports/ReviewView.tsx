import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findLabValues } from '../../../domain/labs/findLabValues';
import { useReportReviewForm } from '../../hooks/aiModules/useReports';
import type { StoredRecord } from '../../types/record.type';
import AiSubmitBar from '../Form/AiSubmitBar';
import Banner from '../Banner';
import Disclaimer from '../Disclaimer';
import TextField from '../Form/TextField';
import Screen from '../Screen/Screen';
import OutOfRangeCard from './OutOfRangeCard';

interface Props {
  report: StoredRecord<'report'>;
  onExplained(): void;
}

export default function ReviewView({ report, onExplained }: Props): ReactElement {
  const form = useReportReviewForm(report, onExplained);
  const isInterrupted = report.data.status === 'explaining' && !form.isSubmitting;
  const text = useDeferredValue(form.values.extractedText ?? '');
  const values = useMemo(() => findLabValues(text), [text]);
  return (
    <Screen title="Check the text" footer={<AiSubmitBar form={form} label="Explain this report" />}>
      {isInterrupted && (
        <Banner tone="caution" message="The explanation didn't finish. Please try again." />
      )}
      <TextField label="Report name" {...form.getFieldProps('title')} />
      <TextField
        label="Report text"
        hint="Fix any misread numbers, and delete any names, addresses or ID numbers that are left. Only this text and your diagnosis go to the AI."
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        readOnly={form.isSubmitting}
        style={styles.text}
        {...form.getFieldProps('extractedText')}
      />
      {values.length > 0 && <OutOfRangeCard values={values} />}
      <Disclaimer />
    </Screen>
  );
}

// With a bounded height the input scrolls by itself, which keeps the caret above the keyboard.
const styles = StyleSheet.create({ text: { height: 280 } });
