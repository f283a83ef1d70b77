import { useMemo, type ReactElement } from 'react';
import { findLabValues, isOutOfRange, isUncompared } from '../../../domain/labs/findLabValues';
import type { Report, ReportExplanation } from '../../../domain/records/kinds/aiModules';
import { formatCount } from '../../helpers/format.helper';
import AppText from '../AppText';
import Banner from '../Banner';
import BulletList from '../BulletList';
import Button from '../Button';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import Screen from '../Screen/Screen';
import LabValueRow from './LabValueRow';

interface Props {
  report: Report;
  explanation: ReportExplanation;
  onCorrect(): void;
}

function describeComparison(outOfRangeCount: number, comparedCount: number): string {
  if (comparedCount === 0)
    return "There were no numbers we could compare with a range. That doesn't mean the report is normal.";
  return `${outOfRangeCount || 'None'} of the ${formatCount(comparedCount, 'value')} we could read, going by the report's own ranges and marks. Check against the original.`;
}

export default function ExplanationView({ report, explanation, onCorrect }: Props): ReactElement {
  const values = useMemo(() => findLabValues(report.extractedText), [report.extractedText]);
  const outOfRange = values.filter(isOutOfRange);
  const inRange = values.filter(({ status }) => status === 'inRange');
  const uncompared = values.filter(isUncompared);
  return (
    <Screen title={report.title}>
      <Card title="What was tested" icon="flask-outline">
        <BulletList items={explanation.tested} />
      </Card>
      <Card title="What is out of range" icon="swap-vertical" testID="out-of-range">
        <AppText color="muted">
          {describeComparison(outOfRange.length, outOfRange.length + inRange.length)}
        </AppText>
        {outOfRange.map((value, index) => (
          <LabValueRow
            key={index}
            value={value}
            meaning={explanation.meanings.find(({ name }) => name === value.name)?.meaning}
          />
        ))}
        {explanation.findings.length > 0 && <BulletList items={explanation.findings} />}
        {uncompared.length > 0 && (
          <Banner
            tone="neutral"
            message="We couldn't compare these lines. Check them on the original, or correct the text."
          />
        )}
        {uncompared.map((value, index) => (
          <LabValueRow key={index} value={value} />
        ))}
      </Card>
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
