import { useState } from 'react';
import { CallError } from '../../../domain/contracts/callError';
import { rateFoodContract } from '../../../domain/contracts/food';
import { DisplayableError } from '../../../domain/errors';
import { estimateFood } from '../../../domain/food';
import type { RecordData } from '../../../domain/records';
import { foodQuerySchema } from '../../../domain/records/kinds/food';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useAction, type Action } from '../useAction';
import { useAi } from '../useAi';
import { useHealthContext } from '../useHealthContext';

const UNRATED_MESSAGE = "Couldn't rate this — try rephrasing";

type FoodCheck = RecordData<'foodCheck'>;

export function useFoodCheck(): Action<[text: string]> & { result: FoodCheck | undefined } {
  const store = useStore();
  const { clock } = usePorts();
  const callAi = useAi();
  const context = useHealthContext();
  const [result, setResult] = useState<FoodCheck>();

  const action = useAction(async (text: string) => {
    if (!context) return;
    const { data: query, error } = foodQuerySchema.safeParse(text);
    if (error) throw new DisplayableError('The food query is invalid', error.issues[0].message);
    const base = {
      at: toLocalDateTime(clock.now()),
      query,
      flareStatusAtCheck: context.flareStatus,
    };
    const { rating, reasons, tip } = estimateFood(query, context);
    let check: FoodCheck | undefined =
      rating === 'unknown'
        ? undefined
        : { ...base, rating, reasons, tip, source: 'offlineEstimate' };
    setResult(check);
    try {
      check = { ...base, ...(await callAi(rateFoodContract, { query, context })), source: 'ai' };
    } catch (cause) {
      if (!(cause instanceof CallError)) throw cause;
      if (cause.code === 'data-loss' || !check)
        throw new DisplayableError(cause.message, UNRATED_MESSAGE);
    }
    setResult(check);
    await store.create('foodCheck', check);
  });

  return { ...action, result };
}
