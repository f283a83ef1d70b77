import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import TextField from '../../components/Form/TextField';
import LoadingState from '../../components/LoadingState';
import OfflineNotice from '../../components/OfflineNotice';
import SuggestionList from '../../components/Restaurants/SuggestionList';
import Screen from '../../components/Screen/Screen';
import { useRestaurantSearch } from '../../hooks/aiModules/useRestaurantSearch';
import { useDraft } from '../../hooks/useDraft';
import { useIsOnline } from '../../hooks/useIsOnline';

export default function RestaurantSearchScreen(): ReactElement {
  const city = useDraft<string>('restaurantCity');
  const search = useRestaurantSearch();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || search.isPending;
  const searchCity = (): Promise<void> => search.run(city.value ?? '');
  return (
    <Screen title="Find a place">
      <OfflineNotice />
      <Card gap="sm">
        <TextField
          label="City"
          autoCapitalize="words"
          returnKeyType="search"
          value={city.value}
          onChange={city.setValue}
          onSubmitEditing={searchCity}
        />
        {isOnline && <Banner tone="danger" message={search.error} />}
        <Button label="Suggest places" disabled={isDisabled} onPress={searchCity} />
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          variant="secondary"
          disabled={isDisabled}
          onPress={() => search.run()}
        />
        <AppText variant="caption" color="muted">
          Your location is rounded to about 10 km before it goes to the AI, and is not stored.
        </AppText>
      </Card>
      {search.isPending && <LoadingState label="Looking for places…" />}
      {search.result && <SuggestionList {...search.result} />}
      <Disclaimer />
    </Screen>
  );
}
