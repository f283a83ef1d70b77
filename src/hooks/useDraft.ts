import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { getDraftName } from '../helpers/formDraft.helper';

export interface Draft<Value> {
  /** Undefined until the stored draft has loaded, and when there is none. */
  value: Value | undefined;
  isLoaded: boolean;
  /** Pass undefined to discard the draft. */
  setValue(value: Value | undefined): void;
}

/** State that is saved, encrypted, on every change and survives leaving the screen or the app. */
export function useDraft<Value>(draftKey: string): Draft<Value> {
  const { localValues } = useAccount();
  const name = getDraftName(draftKey);
  const [state, setState] = useState<{ name: string; value: Value | undefined }>();

  useEffect(() => {
    let isCurrent = true;
    // Input typed before the read completes takes precedence over the stored draft.
    function applyStoredValue(value?: Value): void {
      if (isCurrent) setState(current => (current?.name === name ? current : { name, value }));
    }
    localValues.read<Value>(name).then(applyStoredValue, () => applyStoredValue());
    return () => {
      isCurrent = false;
    };
  }, [localValues, name]);

  const setValue = useCallback(
    (value: Value | undefined) => {
      setState({ name, value });
      // On a full disk the value stays in memory, and the form's own save reports the error.
      localValues.write(name, value).catch(() => undefined);
    },
    [localValues, name],
  );

  const isLoaded = state?.name === name;
  return { value: isLoaded ? state.value : undefined, isLoaded, setValue };
}
