import type { ReactElement } from 'react';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { formatCount, formatRelativeDateTime } from '../../helpers/format.helper';
import { useToday } from '../../hooks/useClock';
import { usePastImports } from '../../hooks/weight/useWeightImport';
import type { PastImport } from '../../types/weight.type';
import BulletList from '../BulletList';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import QueryView from '../QueryView';

const INSTRUCTIONS = [
  'Export a CSV file from your scales, another app or a spreadsheet.',
  'It needs a date and a weight for each reading, in kilograms, pounds or stones.',
  "You'll see what will be added before anything is saved.",
  'Readings that you already have are left out.',
];

export default function ImportIntro({
  onUndo,
}: {
  onUndo(pastImport: PastImport): void;
}): ReactElement {
  const today = useToday();

  function renderPastImport(pastImport: PastImport): ReactElement {
    const time = formatRelativeDateTime(toLocalDateTime(new Date(pastImport.importedAtMs)), today);
    return (
      <ListRow
        key={pastImport.importedAtMs}
        title={formatCount(pastImport.recordIds.length, 'reading')}
        subtitle={time}
        trailing={
          <Button
            label="Undo"
            accessibilityLabel={`Undo import: ${time}`}
            variant="neutral"
            onPress={() => onUndo(pastImport)}
          />
        }
      />
    );
  }

  return (
    <>
      <Card title="Bring your history" icon="file-import-outline">
        <BulletList items={INSTRUCTIONS} />
      </Card>
      <QueryView query={usePastImports()}>
        {pastImports =>
          pastImports.length > 0 && (
            <Card title="Earlier imports" icon="history" gap="xs">
              {pastImports.map(renderPastImport)}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
