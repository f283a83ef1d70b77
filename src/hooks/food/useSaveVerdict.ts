import { getMyFoodKey } from '../../../domain/food/myFoodKey';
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

  return useToastOnError(async (name, verdict) => {
    const records = await store.list('myFood');
    // Stored foods are matched by name, because their ids come from the catalogue of their day.
    const key = getMyFoodKey(name);
    const matchingIds = records
      .filter(({ data }) => getMyFoodKey(data.name) === key)
      .map(({ id }) => id);
    if (!verdict) return store.remove(matchingIds);

    const usedIds = records.map(({ id }) => id);
    const [id = getMyFoodId(name, usedIds), ...duplicateIds] = matchingIds;
    await store.upsert('myFood', { name, verdict, notedOn, flareStatus }, id);
    if (duplicateIds.length > 0) await store.remove(duplicateIds);
  });
}
