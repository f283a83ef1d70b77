import { useAi, useSetAiEnabled } from '../useAi';
import { useAiConsent } from '../useAiConsent';
import type { CallServer } from '../useCallable';

/** Like `useAi`, for an action that cannot work without AI: a user who declined is asked again. */
export function useRequiredAi(): CallServer {
  const callAi = useAi();
  const isAiDeclined = useAiConsent() === 'declined';
  const setAiEnabled = useSetAiEnabled();
  return async (contract, request) => {
    if (isAiDeclined) await setAiEnabled(true);
    return callAi(contract, request);
  };
}
