import type { ContractRequest } from '../../../domain/contracts/contract';
import type { rateFoodContract } from '../../../domain/contracts/food';
import { estimateFood } from '../../../domain/food';

export function createReply({ query, context }: ContractRequest<typeof rateFoodContract>): object {
  const { rating, reasons, tip } = estimateFood(query, context);
  return rating === 'unknown'
    ? {
        rating: 'caution',
        reasons: ['Recipes for this vary, so check what is in it.'],
        tip: 'Start with a few mouthfuls.',
      }
    : { rating, reasons, tip };
}
