import { useCallback } from 'react';
import { CallError, OFFLINE_MESSAGE } from '../../domain/contracts/callError';
import { useStore } from '../context/AccountContext';
import { useDismissibleConfirm, type ConfirmOptions } from '../context/ConfirmContext';
import { useRuntime } from '../context/RuntimeContext';
import { useToastOnError } from './useAction';
import { useCallable, type CallServer } from './useCallable';

const AI_DISCLOSURE =
  'To answer, Evengut sends an AI service what you type or scan, plus what it needs of your diagnosis and its year, status, surgeries, ' +
  "sex, pregnancy, diet, trigger foods, allergies, medicines and recent symptoms. A caregiver's questions also use the care plan, " +
  "and a search near you uses your rough location. Evengut never adds your profile's names, email or phone numbers, " +
  'but any that you type or leave in a report are sent.';

const CONSENT_DIALOG: ConfirmOptions = {
  title: 'Use the AI assistant?',
  message: `${AI_DISCLOSURE} You can change this in Settings.`,
  confirmLabel: 'Use AI',
  cancelLabel: 'No thanks',
};

/** Turning AI on shows what is sent first; turning it off takes effect without a question. */
export function useSetAiEnabled(): (isEnabled: boolean) => Promise<void> {
  const store = useStore();
  const confirm = useDismissibleConfirm();
  return useToastOnError(async (isEnabled: boolean) => {
    if (isEnabled && !(await confirm(CONSENT_DIALOG))) return;
    await store.upsert('preferences', { aiConsent: isEnabled ? 'granted' : 'declined' });
  });
}

/** Like `useCallable`, but asks for consent until the user answers, and rejects without it. */
export function useAi(): CallServer {
  const store = useStore();
  const confirm = useDismissibleConfirm();
  const callServer = useCallable();
  const { isOnline } = useRuntime();

  return useCallback(
    async (contract, request) => {
      if (!isOnline.get()) throw new CallError(contract.name, 'offline', OFFLINE_MESSAGE);
      let aiConsent = (await store.get('preferences'))?.data.aiConsent;
      if (aiConsent === undefined) {
        const isConfirmed = await confirm(CONSENT_DIALOG);
        if (isConfirmed === undefined)
          throw new CallError(contract.name, 'ai-declined', 'Nothing was sent to the AI.');
        aiConsent = isConfirmed ? 'granted' : 'declined';
        await store.upsert('preferences', { aiConsent });
      }
      if (aiConsent !== 'granted') {
        throw new CallError(
          contract.name,
          'ai-declined',
          'AI features are off. You can turn them on in Settings.',
        );
      }
      return callServer(contract, request);
    },
    [store, confirm, callServer, isOnline],
  );
}
