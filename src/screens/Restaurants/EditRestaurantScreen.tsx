import type { ReactElement } from 'react';
import LiveRecordScreen from '../../components/AiModules/LiveRecordScreen';
import RestaurantForm from '../../components/Restaurants/RestaurantForm';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function EditRestaurantScreen({
  route,
}: ScreenProps<'EditRestaurant'>): ReactElement {
  if (!route.params) return <RestaurantForm />;
  return (
    <LiveRecordScreen title="Saved place" kind="restaurant" id={route.params.id}>
      {place => <RestaurantForm place={place} />}
    </LiveRecordScreen>
  );
}
