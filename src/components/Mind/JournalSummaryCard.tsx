import type { ReactElement } from 'react';
import type { JournalSummary } from '../../../domain/mind/thoughtRecord';
import { THINKING_TRAPS } from '../../data/thinkingTraps';
import AppText from '../AppText';
import Card from '../Card';
import Stack from '../Stack';
import SummaryTile from '../SummaryTile';

export default function JournalSummaryCard({ summary }: { summary: JournalSummary }): ReactElement {
  const { recordCount, averageBefore, averageAfter, recurringTraps } = summary;
  return (
    <Card
      variant="summary"
      title={recordCount === 1 ? 'Your first entry' : `Your last ${recordCount} entries`}
    >
      <Stack row gap="sm">
        <SummaryTile label="Feeling before" value={`${averageBefore} of 100`} />
        <SummaryTile label="Feeling after" value={`${averageAfter} of 100`} />
      </Stack>
      {recurringTraps.length > 0 && (
        <Stack gap="xs">
          <AppText variant="caption" color="onSummaryMuted">
            Traps that come back
          </AppText>
          {recurringTraps.map(({ trap, count }) => (
            <Stack key={trap} row accessible>
              <AppText color="onSummary" fill>
                {THINKING_TRAPS[trap].name}
              </AppText>
              <AppText variant="label" color="summaryFigure">
                {count} times
              </AppText>
            </Stack>
          ))}
        </Stack>
      )}
    </Card>
  );
}
