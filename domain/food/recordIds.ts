import { getMyFoodKey } from './myFoodKey';
import { hashText } from './storedCheck';

// The ids derive from the content, so two phones that save the same food write one record.

/** A catalogue update can change a food's key, so the derived id may be among another food's `usedIds`. */
export function getMyFoodId(name: string, usedIds: string[] = []): string {
  let id = `myFood-${hashText(getMyFoodKey(name))}`;
  while (usedIds.includes(id)) id = `myFood-${hashText(id)}`;
  return id;
}

export function getFavouriteId(query: string): string {
  return `foodFavourite-${hashText(query.toLowerCase())}`;
}
