import type { ReactElement } from 'react';
import { formatCount, formatRelativeDateTime } from '../../helpers/format.helper';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import AppText from '../AppText';
import Card from '../Card';
import QueryView from '../QueryView';

export default function SymptomsCard(): ReactElement {
  const today = useToday();
  const query = useRecords('symptom', { limit: 1 });
  return (
    <Card title="Symptoms" icon="notebook-outline">
      <QueryView query={query}>
        {([latest]) => (
          <AppText color="muted">
            {latest
              ? `${formatRelativeDateTime(latest.data.at, today)}: ${formatCount(latest.data.stoolCount, 'stool')}, pain ${latest.data.pain} of 10`
              : 'No entries yet — log your first day.'}
          </AppText>
        )}
      </QueryView>
    </Card>
  );
}
