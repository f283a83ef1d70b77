import type { Trip } from '../../../domain/travel/trip';

export function createReply({ trip }: { trip: Trip }): object {
  return {
    isKnownDestination: true,
    bathroomAccess: [
      `In ${trip.destination}, look first in stations, museums, department stores and large hotels.`,
      'Carry coins, tissues and your phrase cards.',
    ],
    foodRisks: [
      'Check whether tap water is safe to drink. If in doubt, choose sealed bottles and no ice.',
      'Choose food that is freshly cooked and served hot.',
    ],
    medicationCarrying: [
      'Keep medicines in your hand luggage, in their labelled packaging.',
      'Ask your IBD team for a travel letter, and about vaccines and time zones.',
    ],
    insuranceChecklist: [
      'Declare your IBD and any surgery.',
      'Confirm that a flare, a hospital stay and getting home are covered.',
    ],
  };
}
