import { useEffect, useMemo, useRef, useState } from 'react';
import { CallError } from '../../../domain/contracts/callError';
import { rateFoodContract } from '../../../domain/contracts/food';
import { DisplayableError } from '../../../domain/errors';
import type { FoodContext, FoodEstimate } from '../../../domain/food';
import {
  createCheckInput,
  createFoodCheck,
  estimateCheck,
  type CheckInput,
} from '../../../domain/food/storedCheck';
import { screenNames } from '../../../domain/safety';
import type { Screening } from '../../../domain/safety/concern';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useOpenSheetOnCrisis } from '../mind/useOpenSheetOnCrisis';
import { useAction, type Action } from '../useAction';
import { useAi } from '../useAi';

const UNRATED_MESSAGE = "Couldn't rate this — try rephrasing";
/** A malformed, truncated or refused reply. After any other failure the estimate is the result. */
const UNUSABLE_REPLY_CODES = ['data-loss', 'failed-precondition'];

export interface FoodCheckState extends Action<[]> {
  input: CheckInput;
  /** The rating of `input` for the current context. */
  estimate: FoodEstimate;
  isSaved: boolean;
  /** A query with a concern is neither sent nor stored. */
  screening: Screening;
}

/** Checks `query` once on mount, unless `savedCheck` is given. Each run stores at most one entry. */
export function useFoodCheck(
  query: string,
  context: FoodContext,
  savedCheck?: CheckInput,
): FoodCheckState {
  const store = useStore();
  const { clock } = usePorts();
  const callAi = useAi();
  const openSheetOnCrisis = useOpenSheetOnCrisis();
  const [screening, setScreening] = useState<Screening>({ concern: 'none' });
  const [input, setInput] = useState(() => savedCheck ?? createCheckInput(query, context));
  const [isSaved, setIsSaved] = useState(savedCheck !== undefined);
  const hasStartedRef = useRef(savedCheck !== undefined);
  const estimate = useMemo(() => estimateCheck(input, context), [input, context]);

  async function requestOpinion(): Promise<CheckInput['opinion']> {
    // My foods is applied on the phone and is not sent to the model.
    const { myFoods, ...healthContext } = context;
    try {
      return (await callAi(rateFoodContract, { query, context: healthContext })).opinion;
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      if (UNUSABLE_REPLY_CODES.includes(error.code))
        throw new DisplayableError(error.message, UNRATED_MESSAGE);
      // An offline estimate must not replace a result that has the model's warnings.
      if (input.opinion) throw error;
      if (estimate.rating === 'unknown')
        throw new DisplayableError(
          error.message,
          `Only the AI can rate this. ${error.displayMessage}`,
        );
      return undefined;
    }
  }

  const action = useAction(async () => {
    // Screening runs after the first render, so that it never delays the estimate.
    const queryScreening = screenNames(query);
    setScreening(queryScreening);
    openSheetOnCrisis(queryScreening);
    if (queryScreening.concern !== 'none') return;

    const opinion = await requestOpinion();
    const nextInput = createCheckInput(query, context, opinion);
    const check = createFoodCheck(nextInput, context, toLocalDateTime(clock.now()));
    if (!check) throw new DisplayableError('The food query has no rating', UNRATED_MESSAGE);
    setInput(nextInput);
    await store.create('foodCheck', check);
    setIsSaved(true);
  });

  useEffect(() => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    action.run();
  }, [action]);

  return { ...action, input, estimate, isSaved, screening };
}
