import { getMyFoodId } from '../../../domain/food/recordIds';
import type { FoodVerdict } from '../../../domain/records/kinds/food';
import { useProfile, useStore } from '../../context/AccountContext';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';

/** An undefined `verdict` removes the food from My foods. */
export function useSaveVerdict(): (
  name: string,
  verdict: FoodVerdict | undefined,
) => Promise<void> {
  const store = useStore();
  const notedOn = useToday();
  const { flareStatus } = useProfile().data;
  return useToastOnError((name, verdict) =>
    verdict
      ? store.upsert('myFood', { name, verdict, notedOn, flareStatus }, getMyFoodId(name))
      : store.remove([getMyFoodId(name)]),
  );
}
