import { useMemo, type ReactElement } from 'react';
import { findLabValues } from '../../../domain/labs/findLabValues';
import type { Report, ReportExplanation } from '../../../domain/records/kinds/aiModules';
import BulletList from '../BulletList';
import Button from '../Button';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import Screen from '../Screen/Screen';
import LabValueRow from './LabValueRow';
import OutOfRangeCard from './OutOfRangeCard';

interface Props {
  report: Report;
  explanation: ReportExplanation;
  onCorrect(): void;
}

export default function ExplanationView({ report, explanation, onCorrect }: Props): ReactElement {
  const values = useMemo(() => findLabValues(report.extractedText), [report.extractedText]);
  const inRange = values.filter(({ status }) => status === 'inRange');
  return (
    <Screen title={report.title}>
      <Card title="What was tested" icon="flask-outline">
        <BulletList items={explanation.tested} />
      </Card>
      <OutOfRangeCard values={values} explanation={explanation} />
      <Card title="Questions for your doctor" icon="comment-question-outline">
        <BulletList items={explanation.questions} />
      </Card>
      {inRange.length > 0 && (
        <Card title="Other values" icon="format-list-bulleted" testID="in-range">
          {inRange.map((value, index) => (
            <LabValueRow key={index} value={value} />
          ))}
        </Card>
      )}
      <Button
        label="See or correct the text"
        icon="pencil-outline"
        variant="secondary"
        onPress={onCorrect}
      />
      <Disclaimer />
    </Screen>
  );
}
