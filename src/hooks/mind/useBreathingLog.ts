import { useState } from 'react';
import type { BreathingSession } from '../../../domain/records/kinds/mind';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToastOnError } from '../useAction';

type SessionResult = Omit<BreathingSession, 'at'>;

/** Keeps one exercise in the history. Saving again, such as with a rating, updates the same record. */
export function useBreathingLog(): {
  result: SessionResult | undefined;
  saveResult(result: SessionResult): Promise<void>;
} {
  const store = useStore();
  const { clock } = usePorts();
  const [{ id, at }] = useState(() => ({
    id: store.generateId(),
    at: toLocalDateTime(clock.now()),
  }));
  const [result, setResult] = useState<SessionResult>();
  const saveResult = useToastOnError((newResult: SessionResult) => {
    setResult(newResult);
    return store.upsert('breathingSession', { ...newResult, at }, id);
  });
  return { result, saveResult };
}
