import { getFavouriteId } from '../../../domain/food/recordIds';
import { useStore } from '../../context/AccountContext';
import { useToastOnError } from '../useAction';
import { useRecord } from '../useRecords';

export function useFavourite(query: string): {
  isFavourite: boolean;
  toggleFavourite(): Promise<void>;
} {
  const store = useStore();
  const id = getFavouriteId(query);
  const isFavourite = useRecord('foodFavourite', id).data !== undefined;
  const toggleFavourite = useToastOnError(() =>
    isFavourite ? store.remove([id]) : store.upsert('foodFavourite', { query }, id),
  );
  return { isFavourite, toggleFavourite };
}
