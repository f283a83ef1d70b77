import type { ReactElement } from 'react';
import type { CareSummary } from '../../../domain/caregiving/sharing';
import { DIAGNOSIS_OPTIONS } from '../../constants/profileOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import { NONE_RECORDED } from '../../helpers/sosCard.helper';
import AppText from '../AppText';
import Card from '../Card';
import Stack from '../Stack';
import SummaryTile from '../SummaryTile';

export default function CareSummaryCard({ summary }: { summary: CareSummary }): ReactElement {
  return (
    <Card variant="summary">
      <Stack gap="none">
        <AppText variant="heading" color="onSummary">
          {summary.displayName}
        </AppText>
        <AppText color="onSummaryMuted">
          {getOptionLabel(DIAGNOSIS_OPTIONS, summary.diagnosis)}
        </AppText>
      </Stack>
      <Stack row>
        <SummaryTile label="Allergies" value={summary.allergies.join(', ') || NONE_RECORDED} />
      </Stack>
    </Card>
  );
}
