import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { foodQuerySchema } from '../../../domain/records/kinds/food';
import { screenNames } from '../../../domain/safety';
import { useOpenSheetOnCrisis } from '../mind/useOpenSheetOnCrisis';
import { useDraft } from '../useDraft';
import { useOpenFoodCheck } from './useOpenFoodCheck';

interface FoodQuery {
  text: string;
  error: string | undefined;
  setText(text: string): void;
  submitQuery(): void;
}

function omitCrisisText(text: string): string {
  return text !== '' && screenNames(text).concern === 'crisis' ? '' : text;
}

/** The text of the food box. It is a stored draft until it is submitted, and then only in memory. */
export function useFoodQuery(): FoodQuery {
  const openFoodCheck = useOpenFoodCheck();
  const openSheetOnCrisis = useOpenSheetOnCrisis();
  const draft = useDraft<string>('foodQuery');
  const [submittedText, setSubmittedText] = useState('');
  const [error, setError] = useState<string>();
  const text = draft.value ?? submittedText;

  useFocusEffect(useCallback(() => setSubmittedText(omitCrisisText), []));

  function setText(value: string): void {
    draft.setValue(value);
    setError(undefined);
  }

  function submitQuery(): void {
    const query = foodQuerySchema.safeParse(text);
    if (!query.success) {
      // Text over the length limit never reaches the screening of the result screen.
      openSheetOnCrisis(screenNames(text));
      setError(query.error.issues[0].message);
      return;
    }
    openFoodCheck(query.data);
    setSubmittedText(query.data);
    draft.setValue(undefined);
  }

  return { text, error, setText, submitQuery };
}
