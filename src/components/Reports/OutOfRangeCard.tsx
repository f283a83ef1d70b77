import type { ReactElement } from 'react';
import { isOutOfRange, isUncompared, type LabValue } from '../../../domain/labs/findLabValues';
import type { ReportExplanation } from '../../../domain/records/kinds/aiModules';
import { formatCount } from '../../helpers/format.helper';
import AppText from '../AppText';
import Banner from '../Banner';
import BulletList from '../BulletList';
import Card from '../Card';
import LabValueRow from './LabValueRow';

interface Props {
  values: LabValue[];
  explanation?: ReportExplanation;
}

function describeComparison(outOfRangeCount: number, comparedCount: number): string {
  if (comparedCount === 0)
    return "There were no numbers we could compare with a range. That doesn't mean the report is normal.";
  return `${outOfRangeCount || 'None'} of the ${formatCount(comparedCount, 'value')} we could read, going by the report's own ranges and marks. Check against the original.`;
}

export default function OutOfRangeCard({ values, explanation }: Props): ReactElement {
  const outOfRange = values.filter(isOutOfRange);
  const uncompared = values.filter(isUncompared);
  return (
    <Card title="What is out of range" icon="swap-vertical" testID="out-of-range">
      <AppText color="muted">
        {describeComparison(outOfRange.length, values.length - uncompared.length)}
      </AppText>
      {outOfRange.map((value, index) => (
        <LabValueRow
          key={index}
          value={value}
          meaning={explanation?.meanings.find(({ name }) => name === value.name)?.meaning}
        />
      ))}
      {explanation && explanation.findings.length > 0 && (
        <BulletList items={explanation.findings} />
      )}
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
  );
}
