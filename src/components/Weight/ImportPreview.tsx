import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { FileReading, ImportProblem } from '../../../domain/weight/import/import.type';
import type { ImportPlan } from '../../../domain/weight/import/importPlan';
import { getExactKg } from '../../../domain/weight/units';
import { formatCount, formatDate } from '../../helpers/format.helper';
import { formatReadingTime, formatVisibleWeight } from '../../helpers/weight/weightText.helper';
import { useToday } from '../../hooks/useClock';
import type { WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../Form/SegmentedControl';
import ListRow from '../ListRow';
import { useScrollProps } from '../Screen/useScrollProps';
import Stack from '../Stack';

interface Props {
  fileName: string;
  plan: ImportPlan;
  preferences: WeightPreferences;
  /** Actions shown beneath the summary. */
  children?: ReactNode;
}

export default function ImportPreview({
  fileName,
  plan,
  preferences,
  children,
}: Props): ReactElement {
  const { additions, skippedLines } = plan;
  const today = useToday();
  const scrollProps = useScrollProps(false);
  const [listName, setListName] = useState<keyof ImportPlan>(
    additions.length > 0 ? 'additions' : 'skippedLines',
  );

  function renderRow(item: FileReading | ImportProblem): ReactElement {
    if ('message' in item) return <ListRow title={`Line ${item.line}: ${item.message}`} />;
    return (
      <ListRow
        title={formatVisibleWeight(getExactKg(item), preferences)}
        subtitle={formatReadingTime(item.at, today)}
      >
        {item.note && (
          <AppText variant="caption" numberOfLines={1}>
            {item.note}
          </AppText>
        )}
      </ListRow>
    );
  }

  const header = (
    <Stack>
      <Card variant="summary" gap="none">
        <AppText variant="caption" color="onSummaryMuted" numberOfLines={1}>
          {fileName}
        </AppText>
        <AppText variant="heading" color="summaryFigure">
          {additions.length > 0
            ? formatCount(additions.length, 'new reading')
            : 'Nothing new to add'}
        </AppText>
        <AppText color="onSummary">
          {additions.length > 0
            ? `${formatDate(additions[0].at)} to ${formatDate(additions[additions.length - 1].at)}`
            : 'Each line is listed below with its reason.'}
        </AppText>
      </Card>
      {children}
      {additions.length > 0 && skippedLines.length > 0 && (
        <SegmentedControl<keyof ImportPlan>
          label="Lines"
          options={[
            { value: 'additions', label: `To add (${additions.length})` },
            { value: 'skippedLines', label: `Skipped (${skippedLines.length})` },
          ]}
          value={listName}
          onChange={setListName}
        />
      )}
    </Stack>
  );
  return (
    <FlatList<FileReading | ImportProblem>
      {...scrollProps}
      data={plan[listName]}
      keyExtractor={item => String(item.line)}
      renderItem={({ item }) => <Card variant="rows">{renderRow(item)}</Card>}
      ListHeaderComponent={header}
    />
  );
}
