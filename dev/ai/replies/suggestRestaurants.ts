import type { Coordinates } from '../../../domain/restaurants/coordinates';

export function createReply({ location }: { location: string | Coordinates }): object {
  return {
    city: typeof location === 'string' ? location : 'Sample Town',
    suggestions: [
      { name: 'Sample Grill', reason: 'Cooks to order, so plain versions are easy to ask for.' },
      { name: 'Sample Kitchen', reason: 'A short menu of mild, steamed dishes in small portions.' },
    ],
  };
}
