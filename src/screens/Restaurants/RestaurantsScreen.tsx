import type { ReactElement } from 'react';
import RecordRow from '../../components/RecordRow';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/Screen/ListScreen';
import SectionHeading from '../../components/SectionHeading';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

const TOOLS = [
  {
    route: 'Menu',
    title: 'Check a menu',
    subtitle: 'Paste or photograph it',
    icon: 'text-box-search-outline',
  },
  {
    route: 'RestaurantSearch',
    title: 'Find a place',
    subtitle: 'In a city or near you',
    icon: 'map-marker-outline',
  },
  {
    route: 'StaffScripts',
    title: 'Cards for staff',
    subtitle: 'What to say or show',
    icon: 'card-text-outline',
  },
] as const;

export default function RestaurantsScreen({
  navigation,
}: ScreenProps<'Restaurants'>): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <ListScreen
      title="Restaurants"
      query={usePagedRecords('restaurant')}
      footer={
        <Button
          label="Add a place"
          icon="plus"
          onPress={() => navigation.navigate('EditRestaurant')}
        />
      }
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No saved places yet"
          hint="Keep the ones that work for you, with your own rating."
        />
      }
      renderItem={place => (
        <RecordRow
          title={place.data.name}
          subtitle={place.data.city}
          record={place}
          onPress={() => navigation.navigate('EditRestaurant', { id: place.id })}
          onDelete={() => deleteWithUndo([place], 'Place deleted')}
        >
          {place.data.note !== '' && <AppText numberOfLines={2}>{place.data.note}</AppText>}
          {place.data.rating !== undefined && (
            <Badge label={`${place.data.rating} out of 5`} icon="star" />
          )}
        </RecordRow>
      )}
    >
      <Card variant="rows">
        {TOOLS.map(({ route, ...row }) => (
          <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </Card>
      <SectionHeading title="Saved places" />
    </ListScreen>
  );
}
