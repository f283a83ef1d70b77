import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { CheckInput } from '../../../domain/food/storedCheck';

/** Opens the result for `query`. Without `savedCheck`, that starts a new check. */
export function useOpenFoodCheck(): (query: string, savedCheck?: CheckInput) => void {
  const navigation = useNavigation();
  return (query, savedCheck) => {
    // The first tap of a double tap moves the focus, so the second starts no second check.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.dispatch(StackActions.push('FoodResult', { query, savedCheck }));
  };
}
