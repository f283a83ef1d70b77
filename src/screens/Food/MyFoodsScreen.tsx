import { useState, type ReactElement } from 'react';
import { capitaliseText, truncateText } from '../../../domain/food';
import type { FoodVerdict } from '../../../domain/records/kinds/food';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import VerdictControl from '../../components/Food/VerdictControl';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/Screen/ListScreen';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import { FLARE_STATUS_PHRASES, FOOD_VERDICT_OPTIONS } from '../../constants/foodOptions';
import { SPACING } from '../../constants/theme';
import { useProfile } from '../../context/AccountContext';
import { formatDate } from '../../helpers/format.helper';
import { buildMyFoodsDocument, compareMyFoods } from '../../helpers/myFoods.helper';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useHealthContext } from '../../hooks/useHealthContext';
import { useRecords } from '../../hooks/useRecords';
import { useSharePdf } from '../../hooks/useSharePdf';

const DIETITIAN_PROMPT_TRIGGER_COUNT = 10;

export default function MyFoodsScreen(): ReactElement {
  const profile = useProfile().data;
  const medications = useHealthContext()?.medications;
  const query = useRecords('myFood');
  const deleteWithUndo = useDeleteWithUndo();
  const [filter, setFilter] = useState<FoodVerdict>();
  const myFoods = query.data?.map(({ data }) => data) ?? [];
  const { share, isSharing } = useSharePdf('my-foods', () =>
    buildMyFoodsDocument(myFoods, profile, medications ?? []),
  );
  const visibleRecords = query.data
    ?.filter(({ data }) => !filter || data.verdict === filter)
    .sort((left, right) => compareMyFoods(left.data, right.data));

  function countFoods(verdict: FoodVerdict): number {
    return myFoods.filter(myFood => myFood.verdict === verdict).length;
  }

  return (
    <ListScreen
      title="My foods"
      query={{ ...query, data: visibleRecords }}
      footer={
        myFoods.length > 0 && (
          <Button
            label="Export PDF for a dietitian"
            icon="file-export-outline"
            disabled={!medications}
            isLoading={isSharing}
            onPress={share}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="heart-pulse"
          title="No foods here yet"
          hint={'Check a food, then answer "How did it sit with you?" to add it.'}
        />
      }
      renderItem={record => {
        const { name, verdict, notedOn, flareStatus } = record.data;
        return (
          <Card variant="rows" style={{ paddingBottom: SPACING.md }}>
            <ListRow
              title={capitaliseText(truncateText(name))}
              subtitle={`${formatDate(notedOn)}, ${FLARE_STATUS_PHRASES[flareStatus]}`}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove ${truncateText(name)}`}
                  onPress={() => deleteWithUndo([record], 'Removed from My foods')}
                />
              }
            >
              <SyncMark syncState={record.syncState} />
            </ListRow>
            <VerdictControl name={name} verdict={verdict} />
          </Card>
        );
      }}
    >
      <AppText color="muted">
        Your own experience shifts later ratings. It never overrides an allergy, a medicine or a
        stricture.
      </AppText>
      {countFoods('trigger') >= DIETITIAN_PROMPT_TRIGGER_COUNT && (
        <Banner message="That is a lot of foods to go without. An IBD dietitian can help you keep your diet varied." />
      )}
      {myFoods.length > 0 && (
        <Stack row wrap gap="none" role="radiogroup" aria-label="Foods to show">
          <Chip
            role="radio"
            label="All"
            isSelected={!filter}
            onPress={() => setFilter(undefined)}
          />
          {FOOD_VERDICT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={`${label} (${countFoods(value)})`}
              isSelected={filter === value}
              onPress={() => setFilter(value)}
            />
          ))}
        </Stack>
      )}
    </ListScreen>
  );
}
