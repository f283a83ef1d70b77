import { useState } from 'react';
import { suggestReframesContract } from '../../../domain/contracts/assistant';
import type { ContractResponse } from '../../../domain/contracts/contract';
import { screenThoughtRecord } from '../../../domain/mind/thoughtRecord';
import type { ThinkingTrap, ThoughtRecord } from '../../../domain/records/kinds/mind';
import { getMostSerious, type Screening } from '../../../domain/safety/concern';
import { useAction, type Action } from '../useAction';
import { useAi } from '../useAi';
import { useAiConsent } from '../useAiConsent';
import type { Draft } from '../useDraft';
import { useOpenSheetOnCrisis } from './useOpenSheetOnCrisis';

export interface ReframeSuggestion extends ContractResponse<typeof suggestReframesContract> {
  /** The situation and thought that the model answered. */
  subject: string;
}

export interface ReframeHelp {
  /** The result of the latest screening. */
  screening: Screening;
  /** True while the situation and thought are the ones that the model flagged as a crisis. */
  isFlaggedByModel: boolean;
  /** Screens the answers. On a crisis it opens the helplines and returns false. */
  checkCanReframe(): boolean;
  clearScreening(): void;
  /** False when a request could only be refused: AI is declined, or the answers have a concern. */
  canRequestSuggestion: boolean;
  suggestedTraps: ThinkingTrap[] | undefined;
  suggestedReframes: string[];
  requestSuggestion: Action<[]>;
}

/** The screening and the AI suggestions for a thought record that is being written. */
export function useReframeHelp(
  answers: Partial<ThoughtRecord>,
  suggestionDraft: Draft<ReframeSuggestion>,
): ReframeHelp {
  const callAi = useAi();
  const aiConsent = useAiConsent();
  const openSheetOnCrisis = useOpenSheetOnCrisis();
  const [screening, setScreening] = useState<Screening>({ concern: 'none' });
  // A suggestion, and any concern that the model raised, lasts until its subject is rewritten.
  const subject = `${answers.situation}\n${answers.thought}`;
  const suggestion = suggestionDraft.value?.subject === subject ? suggestionDraft.value : undefined;

  function checkCanReframe(): boolean {
    const result = getMostSerious(screenThoughtRecord(answers), suggestion?.screening);
    setScreening(result);
    openSheetOnCrisis(result);
    return result.concern !== 'crisis';
  }

  const requestSuggestion = useAction(async () => {
    if (!checkCanReframe()) return;
    const response = await callAi(suggestReframesContract, answers as ThoughtRecord);
    suggestionDraft.setValue({ ...response, subject });
    // A slow reply must not clear a concern about text that was typed meanwhile.
    setScreening(current => getMostSerious(current, response.screening));
    openSheetOnCrisis(response.screening);
  });

  return {
    screening,
    isFlaggedByModel: suggestion?.screening.concern === 'crisis',
    checkCanReframe,
    clearScreening: () => setScreening({ concern: 'none' }),
    canRequestSuggestion: aiConsent !== 'declined' && screening.concern === 'none',
    suggestedTraps: suggestion?.screening.concern === 'none' ? suggestion.traps : undefined,
    suggestedReframes: suggestion && screening.concern === 'none' ? suggestion.reframes : [],
    requestSuggestion,
  };
}
