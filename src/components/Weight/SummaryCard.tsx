import type { ReactElement } from 'react';
import { computeBmi } from '../../../domain/weight/bmi';
import { compareWithRange } from '../../../domain/weight/summary';
import { formatChange, formatPercentChange, formatWeight } from '../../../domain/weight/units';
import { useProfile } from '../../context/AccountContext';
import { formatCount } from '../../helpers/format.helper';
import {
  formatAgreedRange,
  formatBmi,
  formatReadingTime,
} from '../../helpers/weight/weightText.helper';
import { useToday } from '../../hooks/useClock';
import type { WeightOverview, WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Card from '../Card';
import Stack from '../Stack';
import SummaryTile from '../SummaryTile';

const POSITION_LABELS = { below: 'Below', within: 'Within', above: 'Above' };

interface Props {
  overview: WeightOverview;
  preferences: WeightPreferences;
}

function SummaryFigures({ overview, preferences }: Props): ReactElement {
  const { latest, changes } = overview;
  const { unit, agreedRange } = preferences;
  const bmi = computeBmi(latest.kg, useProfile().data, useToday());
  const details = [
    agreedRange &&
      `${POSITION_LABELS[compareWithRange(latest.kg, agreedRange)]} your agreed ${formatAgreedRange(preferences)}`,
    bmi && `BMI ${formatBmi(bmi)}`,
  ].filter(Boolean);
  return (
    <>
      <Stack row gap="sm">
        {changes.map(({ monthCount, difference }) => (
          <SummaryTile
            key={monthCount}
            label={formatCount(monthCount, 'month')}
            value={difference ? formatChange(difference.kg, unit) : '–'}
            detail={difference ? formatPercentChange(difference.percent) : 'No data'}
          />
        ))}
      </Stack>
      {details.length > 0 && (
        <AppText variant="caption" color="onSummaryMuted">
          {details.join('\n')}
        </AppText>
      )}
    </>
  );
}

export default function SummaryCard({ overview, preferences }: Props): ReactElement {
  const { latest, trendKg } = overview;
  const { unit, areNumbersHidden } = preferences;
  return (
    <Card variant="summary" testID="weight-summary">
      <Stack gap="none">
        <AppText variant="caption" color="onSummaryMuted">
          Latest · {formatReadingTime(latest.at, useToday())}
        </AppText>
        {areNumbersHidden ? (
          <AppText variant="heading" color="onSummary">
            Numbers are hidden
          </AppText>
        ) : (
          <Stack row wrap gap="xs" align="baseline" justify="space-between">
            <AppText variant="display" color="summaryFigure">
              {formatWeight(latest.kg, unit)}
            </AppText>
            <AppText color="onSummary">Trend {formatWeight(trendKg, unit)}</AppText>
          </Stack>
        )}
      </Stack>
      {!areNumbersHidden && <SummaryFigures overview={overview} preferences={preferences} />}
    </Card>
  );
}
