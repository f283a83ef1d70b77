import { useState } from 'react';
import { suggestReframesContract } from '../../../domain/contracts/assistant';
import type { ContractResponse } from '../../../domain/contracts/contract';
import { screenThoughtRecord } from '../../../domain/mind/thoughtRecord';
import type { ThinkingTrap, ThoughtRecord } from '../../../domain/records/kinds/mind';
import { getMostSerious, type Screening } from '../../../domain/safety/concern';
import { useHelplines } from '../../context/HelplineContext';
import { useAction, type Action } from '../useAction';
import { useAi } from '../useAi';

type Suggestion = ContractResponse<typeof suggestReframesContract>;

export interface ReframeHelp {
  /** The result of the latest screening. */
  screening: Screening;
  /** Screens the answers. On a crisis it opens the helplines and returns false. */
  checkCanReframe(): boolean;
  suggestedTraps: ThinkingTrap[] | undefined;
  suggestedReframes: string[];
  requestSuggestion: Action<[]>;
}

/** The screening and the AI suggestions for a thought record that is being written. */
export function useReframeHelp(answers: Partial<ThoughtRecord>): ReframeHelp {
  const callAi = useAi();
  const { openSheet } = useHelplines();
  const [screening, setScreening] = useState<Screening>({ concern: 'none' });
  const [latest, setLatest] = useState<{ subject: string; suggestion: Suggestion }>();
  // A suggestion, and any concern that the model raised, lasts until its subject is rewritten.
  const subject = `${answers.situation}\n${answers.thought}`;
  const suggestion = latest?.subject === subject ? latest.suggestion : undefined;

  function applyScreening(result: Screening): void {
    setScreening(result);
    if (result.concern === 'crisis') openSheet(result.urgency);
  }

  function checkCanReframe(): boolean {
    const result = getMostSerious(screenThoughtRecord(answers), suggestion?.screening);
    applyScreening(result);
    return result.concern !== 'crisis';
  }

  const requestSuggestion = useAction(async () => {
    if (!checkCanReframe()) return;
    const response = await callAi(suggestReframesContract, answers as ThoughtRecord);
    setLatest({ subject, suggestion: response });
    applyScreening(getMostSerious(screenThoughtRecord(answers), response.screening));
  });

  return {
    screening,
    checkCanReframe,
    suggestedTraps: suggestion?.screening.concern === 'none' ? suggestion.traps : undefined,
    suggestedReframes: suggestion?.reframes ?? [],
    requestSuggestion,
  };
}
