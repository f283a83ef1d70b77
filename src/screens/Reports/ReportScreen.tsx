import type { ReactElement } from 'react';
import LiveRecordScreen from '../../components/Screen/LiveRecordScreen';
import ExplanationView from '../../components/Reports/ExplanationView';
import ReadingView from '../../components/Reports/ReadingView';
import ReviewView from '../../components/Reports/ReviewView';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { id, isCorrecting } = route.params;

  function handleExplained(): void {
    if (isCorrecting && navigation.isFocused()) navigation.goBack();
  }

  return (
    <LiveRecordScreen title="Report" kind="report" id={id}>
      {report => {
        const { extractedText, explanation } = report.data;
        if (extractedText === '') return <ReadingView report={report} />;
        if (!explanation || isCorrecting)
          return <ReviewView report={report} onExplained={handleExplained} />;
        return (
          <ExplanationView
            report={report.data}
            explanation={explanation}
            onCorrect={() => navigation.push('Report', { id, isCorrecting: true })}
          />
        );
      }}
    </LiveRecordScreen>
  );
}
