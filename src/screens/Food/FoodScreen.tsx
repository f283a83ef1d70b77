import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import CheckRow from '../../components/Food/CheckRow';
import FoodSearch from '../../components/Food/FoodSearch';
import QueryChips from '../../components/Food/QueryChips';
import RecheckOffer from '../../components/Food/RecheckOffer';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import TileGrid, { type Tile } from '../../components/TileGrid';
import { FOOD_GROUP_OPTIONS } from '../../constants/foodOptions';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import { useRecentChecks } from '../../hooks/food/useRecentChecks';
import { useRecords } from '../../hooks/useRecords';

const VISIBLE_RECENT_COUNT = 3;
const EXAMPLE_QUERIES = ['chicken korma, rice, no naan', 'peeled apple', 'oat latte'];
const TILES: (Tile & { route: 'MyFoods' | 'FoodHistory' })[] = [
  { route: 'MyFoods', title: 'My foods', description: 'What suits you', icon: 'heart-pulse' },
  { route: 'FoodHistory', title: 'History', description: 'All your checks', icon: 'history' },
];

export default function FoodScreen(): ReactElement {
  const navigation = useNavigation();
  const context = useFoodContext().data;
  const recentChecks = useRecentChecks();
  const favourites =
    useRecords('foodFavourite')
      .data?.map(({ data }) => data.query)
      .sort() ?? [];
  return (
    <Screen title="Food check" canPullToSync>
      <FoodSearch />
      <RecheckOffer checks={recentChecks.data ?? []} />
      {favourites.length > 0 && (
        <>
          <SectionHeading title="Favourites" />
          <QueryChips queries={favourites} icon="heart" />
        </>
      )}
      <QueryView query={recentChecks}>
        {checks =>
          checks.length === 0 ? (
            <Card title="Type it as you'd say it" icon="lightbulb-on-outline" gap="sm">
              <AppText color="muted">
                Each rating follows your status, diet, allergies and medicines, even with no signal.
                Try one:
              </AppText>
              <QueryChips queries={EXAMPLE_QUERIES} icon="magnify" />
            </Card>
          ) : (
            <>
              <SectionHeading title="Recent" />
              {context &&
                checks
                  .slice(0, VISIBLE_RECENT_COUNT)
                  .map(check => <CheckRow key={check.id} check={check} context={context} />)}
            </>
          )
        }
      </QueryView>
      <TileGrid tiles={TILES} onPress={({ route }) => navigation.navigate(route)} />
      <SectionHeading title="Find something gentle" />
      <Stack row wrap gap="none">
        {FOOD_GROUP_OPTIONS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            onPress={() => navigation.navigate('FoodBrowse', { group: value })}
          />
        ))}
      </Stack>
    </Screen>
  );
}
