import { getMyFoodKey } from './myFoodKey';
import { hashText } from './storedCheck';

// The ids derive from the content, so two phones that save the same food write one record.

export function getMyFoodId(name: string): string {
  return `myFood-${hashText(getMyFoodKey(name))}`;
}

export function getFavouriteId(query: string): string {
  return `foodFavourite-${hashText(query.toLowerCase())}`;
}
