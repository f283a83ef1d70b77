import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { FoodContext } from '../../../domain/food';
import CheckResult from '../../components/Food/CheckResult';
import ConcernResult from '../../components/Food/ConcernResult';
import IconButton from '../../components/IconButton';
import QueryScreen from '../../components/Screen/QueryScreen';
import Screen from '../../components/Screen/Screen';
import ScreenFrame from '../../components/Screen/ScreenFrame';
import { useScrollProps } from '../../components/Screen/useScrollProps';
import { useFavourite } from '../../hooks/food/useFavourite';
import { useFoodCheck } from '../../hooks/food/useFoodCheck';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import type { AppParamList, ScreenProps } from '../../navigation/navigation.type';

const TITLE = 'Result';

function FoodResult({
  query,
  savedCheck,
  context,
}: AppParamList['FoodResult'] & { context: FoodContext }): ReactElement {
  const scrollProps = useScrollProps(false);
  const check = useFoodCheck(query, context, savedCheck);
  const { isFavourite, toggleFavourite } = useFavourite(query);
  const hasConcern = check.screening.concern !== 'none';
  const isFood = !hasConcern && check.estimate.rating !== 'unknown';
  // This button is the only way to remove a favourite, so a favourite always has it.
  const favouriteButton = (isFood || isFavourite) && (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      variant="outlined"
      onPress={toggleFavourite}
    />
  );

  if (hasConcern) {
    return (
      <Screen title="Getting help" headerAction={favouriteButton}>
        <ConcernResult check={check} />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={TITLE} headerAction={favouriteButton}>
      {/* A verdict resizes the cards above it, which would otherwise scroll its control away. */}
      <ScrollView {...scrollProps} maintainVisibleContentPosition={{ minIndexForVisible: 0 }}>
        <CheckResult check={check} context={context} />
      </ScrollView>
    </ScreenFrame>
  );
}

export default function FoodResultScreen({ route }: ScreenProps<'FoodResult'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useFoodContext()}>
      {context => <FoodResult {...route.params} context={context} />}
    </QueryScreen>
  );
}
