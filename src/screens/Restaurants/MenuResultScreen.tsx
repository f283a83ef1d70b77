import type { ReactElement } from 'react';
import { listNotedAllergies } from '../../../domain/restaurants/menuDishes';
import Banner from '../../components/Banner';
import Disclaimer from '../../components/Disclaimer';
import QueryView from '../../components/QueryView';
import DishCard from '../../components/Restaurants/DishCard';
import Screen from '../../components/Screen/Screen';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function MenuResultScreen({ route }: ScreenProps<'MenuResult'>): ReactElement {
  const { menuText, dishes } = route.params;
  return (
    <Screen title="Menu ratings">
      <Banner message="Recipes vary, so always tell the staff about an allergy. A dish that isn't listed here hasn't been checked." />
      <QueryView query={useFoodContext()}>
        {context => {
          const notedAllergies = listNotedAllergies(menuText, dishes, context.allergies);
          return dishes.map((dish, index) => (
            <DishCard key={index} dish={dish} context={context} notedAllergies={notedAllergies} />
          ));
        }}
      </QueryView>
      <Disclaimer />
    </Screen>
  );
}
