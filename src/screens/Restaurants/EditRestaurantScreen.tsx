import type { ReactElement } from 'react';
import RestaurantForm from '../../components/Restaurants/RestaurantForm';
import RecordScreen from '../../components/Screen/RecordScreen';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function EditRestaurantScreen({
  route,
}: ScreenProps<'EditRestaurant'>): ReactElement {
  return (
    <RecordScreen title="Saved place" kind="restaurant" id={route.params?.id}>
      {place => <RestaurantForm place={place} />}
    </RecordScreen>
  );
}
