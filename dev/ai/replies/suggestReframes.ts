import type { suggestReframesContract } from '../../../domain/contracts/assistant';
import type { ContractRequest } from '../../../domain/contracts/contract';

export function createReply({ feeling }: ContractRequest<typeof suggestReframesContract>): object {
  return {
    concern: 'none',
    isEmergency: false,
    traps: ['mindReading', 'selfBlame'],
    reframes: [
      `It makes sense that I feel ${feeling}. Being ill is not something I chose.`,
      "I don't know what other people think until I ask, and some may be kinder than I expect.",
      'Today was hard. It is one day, and I have got through hard days before.',
    ],
  };
}
