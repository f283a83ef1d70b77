import { useMemo, useState, type ReactElement } from 'react';
import { capitaliseText, rateFoodGroup } from '../../../domain/food';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import SegmentedControl from '../../components/Form/SegmentedControl';
import ListRow from '../../components/ListRow';
import RatingBadge from '../../components/RatingBadge';
import ListScreen from '../../components/Screen/ListScreen';
import { FOOD_GROUP_OPTIONS } from '../../constants/foodOptions';
import { getOptionLabel } from '../../helpers/option.helper';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import { useOpenFoodCheck } from '../../hooks/food/useOpenFoodCheck';
import type { ScreenProps } from '../../navigation/navigation.type';
import type { Option } from '../../types/option.type';

const VISIBLE_NAME_COUNT = 2;
const FILTER_OPTIONS: Option<boolean>[] = [
  { value: true, label: 'Gentle for me today' },
  { value: false, label: 'Everything' },
];

export default function FoodBrowseScreen({ route }: ScreenProps<'FoodBrowse'>): ReactElement {
  const { group } = route.params;
  const openFoodCheck = useOpenFoodCheck();
  const { data: context, ...queryState } = useFoodContext();
  const [isGentleOnly, setIsGentleOnly] = useState(true);
  const foods = useMemo(
    () => context && rateFoodGroup(group, context).map(food => ({ ...food, id: food.name })),
    [group, context],
  );
  return (
    <ListScreen
      title={getOptionLabel(FOOD_GROUP_OPTIONS, group)}
      query={{
        ...queryState,
        data: foods?.filter(({ rating }) => !isGentleOnly || rating === 'safe'),
      }}
      emptyState={
        <EmptyState
          icon="feather"
          title="Nothing here rates safe today"
          hint="Choose Everything, then open a food to see why and how to make it gentler."
        />
      }
      renderItem={({ name, otherNames, rating }) => (
        <Card variant="rows">
          <ListRow
            title={capitaliseText(name)}
            subtitle={
              otherNames.length > 0
                ? `Also ${otherNames.slice(0, VISIBLE_NAME_COUNT).join(', ')}`
                : undefined
            }
            onPress={() => openFoodCheck(name)}
            trailing={<RatingBadge rating={rating} />}
          />
        </Card>
      )}
    >
      <SegmentedControl
        label="Foods to show"
        options={FILTER_OPTIONS}
        value={isGentleOnly}
        onChange={setIsGentleOnly}
      />
      <Disclaimer />
    </ListScreen>
  );
}
