import { useState } from 'react';
import { Keyboard } from 'react-native';
import { suggestRestaurantsContract } from '../../../domain/contracts/aiModules';
import type { ContractResponse } from '../../../domain/contracts/contract';
import { usePorts } from '../../context/RuntimeContext';
import { requireContext } from '../../helpers/aiRequest.helper';
import { useAction, type Action } from '../useAction';
import { useHealthContext } from '../useHealthContext';
import { useRejectConcerningText } from './useRejectConcerningText';
import { useRequiredAi } from './useRequiredAi';

/** `run` searches near the phone when it is given no city. */
interface RestaurantSearch extends Action<[city?: string]> {
  result: ContractResponse<typeof suggestRestaurantsContract> | undefined;
}

export function useRestaurantSearch(): RestaurantSearch {
  const { locator } = usePorts();
  const callAi = useRequiredAi();
  const context = useHealthContext();
  const rejectConcerningText = useRejectConcerningText();
  const [result, setResult] = useState<RestaurantSearch['result']>();

  const action = useAction(async (city?: string) => {
    Keyboard.dismiss();
    setResult(undefined);
    if (city) rejectConcerningText(city);
    const location = city ?? (await locator.getCoarseCoordinates());
    setResult(
      await callAi(suggestRestaurantsContract, { location, context: requireContext(context) }),
    );
  });
  return { ...action, result };
}
