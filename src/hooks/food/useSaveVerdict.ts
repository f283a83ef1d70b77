import { getMyFoodId } from '../../../domain/food/recordIds';
import type { FoodVerdict } from '../../../domain/records/kinds/food';
import { useProfile, useStore } from '../../context/AccountContext';
import { useToastOnError } from '../useAction';
import { useToday } from '../useClock';

export function useSaveVerdict(): (name: string, verdict: FoodVerdict) => Promise<void> {
  const store = useStore();
  const notedOn = useToday();
  const { flareStatus } = useProfile().data;
  return useToastOnError((name, verdict) =>
    store.upsert('myFood', { name, verdict, notedOn, flareStatus }, getMyFoodId(name)),
  );
}
