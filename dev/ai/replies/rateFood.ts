import type { ContractRequest } from '../../../domain/contracts/contract';
import type { rateFoodContract } from '../../../domain/contracts/food';
import { estimateFood } from '../../../domain/food';

/** The stand-in knows only the catalogue, so it agrees with it and invents no ingredients. */
export function createReply({ query, context }: ContractRequest<typeof rateFoodContract>): object {
  const { rating } = estimateFood(query, context);
  return rating === 'unknown'
    ? {
        rating: 'caution',
        reasons: ['Recipes for this vary, so check what is in it.'],
        tip: 'Start with a small helping.',
        ingredients: [],
      }
    : { rating, reasons: [], tip: '', ingredients: [] };
}
