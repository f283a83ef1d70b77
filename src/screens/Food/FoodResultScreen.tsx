import type { ReactElement } from 'react';
import CheckResult from '../../components/Food/CheckResult';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen/Screen';
import { useFavourite } from '../../hooks/food/useFavourite';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function FoodResultScreen({ route }: ScreenProps<'FoodResult'>): ReactElement {
  const { isFavourite, toggleFavourite } = useFavourite(route.params.query);
  const contextQuery = useFoodContext();
  return (
    <Screen
      title="Result"
      headerAction={
        <IconButton
          icon={isFavourite ? 'heart' : 'heart-outline'}
          label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
          variant="outlined"
          onPress={toggleFavourite}
        />
      }
    >
      <QueryView query={contextQuery}>
        {context => <CheckResult {...route.params} context={context} />}
      </QueryView>
    </Screen>
  );
}
