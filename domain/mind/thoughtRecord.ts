import type { ThinkingTrap, ThoughtRecord } from '../records/kinds/mind';
import { screenMessage } from '../safety';
import type { Screening } from '../safety/concern';

const MIN_RECURRING_COUNT = 2;
const MAX_RECURRING_TRAP_COUNT = 3;

export interface JournalSummary {
  recordCount: number;
  averageBefore: number;
  averageAfter: number;
  /** Most frequent first. */
  recurringTraps: { trap: ThinkingTrap; count: number }[];
}

/** Screens the text fields together, because a warning sign can span two of them. */
export function screenThoughtRecord(record: Partial<ThoughtRecord>): Screening {
  const { situation, thought, evidenceFor, evidenceAgainst, balancedThought } = record;
  return screenMessage(
    [situation, thought, evidenceFor, evidenceAgainst, balancedThought].join('. '),
  );
}

export function summariseJournal(records: ThoughtRecord[]): JournalSummary | undefined {
  if (records.length === 0) return undefined;
  const getAverage = (field: 'strengthBefore' | 'strengthAfter'): number =>
    Math.round(records.reduce((sum, record) => sum + record[field], 0) / records.length);
  const traps = records.flatMap(record => record.traps);
  const recurringTraps = [...new Set(traps)]
    .map(trap => ({ trap, count: traps.filter(other => other === trap).length }))
    .filter(({ count }) => count >= MIN_RECURRING_COUNT)
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_RECURRING_TRAP_COUNT);
  return {
    recordCount: records.length,
    averageBefore: getAverage('strengthBefore'),
    averageAfter: getAverage('strengthAfter'),
    recurringTraps,
  };
}
