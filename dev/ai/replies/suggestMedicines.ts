import type { ContractRequest } from '../../../domain/contracts/contract';
import type { suggestMedicinesContract } from '../../../domain/contracts/medicines';

const MEDICINES = [
  { name: 'Amitriptyline', description: 'Used for nerve pain and low mood.' },
  { name: 'Metformin', description: 'Lowers blood sugar in diabetes.' },
  { name: 'Metoclopramide', description: 'Eases feeling and being sick.' },
  { name: 'Ondansetron', description: 'Eases feeling and being sick.' },
  { name: 'Pregabalin', description: 'Used for nerve pain, anxiety and epilepsy.' },
  { name: 'Sertraline', description: 'Used for depression and anxiety.' },
];

export function createReply({ query }: ContractRequest<typeof suggestMedicinesContract>): object {
  return {
    suggestions: MEDICINES.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase())),
  };
}
