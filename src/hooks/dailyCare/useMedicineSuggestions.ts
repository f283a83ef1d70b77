import { useEffect, useState } from 'react';
import { CallError } from '../../../domain/contracts/callError';
import {
  suggestMedicinesContract,
  type MedicineSuggestion,
} from '../../../domain/contracts/medicines';
import { useAi } from '../useAi';
import { useErrorMessage } from '../useErrorMessage';
import { useIsOnline } from '../useIsOnline';
import { useRecord } from '../useRecords';

const DEBOUNCE_MS = 600;

interface MedicineSuggestions {
  suggestions: MedicineSuggestion[];
  statusText?: string;
  /** Present while consent has not been asked for, and after a failure. */
  requestSuggestions?(): void;
}

interface SearchResult {
  query: string;
  suggestions: MedicineSuggestion[];
  error?: string;
}

/** Searches as the user types once AI is allowed. Typing alone never opens the consent dialog. */
export function useMedicineSuggestions(text: string): MedicineSuggestions {
  const callAi = useAi();
  const toErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const preferences = useRecord('preferences');
  const [requestCount, setRequestCount] = useState(0);
  const [result, setResult] = useState<SearchResult>();
  const aiConsent = preferences.data?.data.aiConsent;
  const query = suggestMedicinesContract.request.safeParse({ query: text }).data?.query;
  const isAllowed = aiConsent === undefined ? requestCount > 0 : aiConsent === 'granted';

  useEffect(() => {
    if (!query || !isAllowed || !isOnline) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await callAi(suggestMedicinesContract, { query }).catch(error => {
        // Otherwise each keystroke would reopen a dismissed consent dialog.
        if (error instanceof CallError && error.code === 'ai-declined') setRequestCount(0);
        return { suggestions: [], error: toErrorMessage(error) };
      });
      if (isCurrent) setResult({ ...outcome, query });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [query, isAllowed, isOnline, requestCount, callAi, toErrorMessage]);

  function requestSuggestions(): void {
    setResult(undefined);
    setRequestCount(requestCount + 1);
  }

  if (!query || preferences.isLoading || aiConsent === 'declined') return { suggestions: [] };
  if (!isOnline) return { suggestions: [], statusText: 'AI suggestions need a connection.' };
  if (!isAllowed) return { suggestions: [], requestSuggestions };
  if (result?.query !== query) return { suggestions: [], statusText: 'Asking the AI for more…' };
  const { suggestions, error } = result;
  if (error) return { suggestions, statusText: error, requestSuggestions };
  return { suggestions, statusText: suggestions.length === 0 ? 'No AI suggestions.' : undefined };
}
