import { useCallback } from 'react';
import { CallError, OFFLINE_MESSAGE } from '../../domain/contracts/callError';
import { useStore } from '../context/AccountContext';
import { useConfirm, type ConfirmOptions } from '../context/ConfirmContext';
import { useRuntime } from '../context/RuntimeContext';
import { useCallable, type CallServer } from './useCallable';

export const AI_DISCLOSURE =
  'To answer, Evengut sends an AI service what you type, plus what it needs of your diagnosis, status, diet, allergies, ' +
  "medicines and recent symptoms. It never sends your profile's names, email or phone numbers.";

const CONSENT_DIALOG: ConfirmOptions = {
  title: 'Use the AI assistant?',
  message: `${AI_DISCLOSURE} You can change this in Settings.`,
  confirmLabel: 'Use AI',
  cancelLabel: 'No thanks',
};

/** Like `useCallable`, but asks for consent before the first call and rejects when it was declined. */
export function useAi(): CallServer {
  const store = useStore();
  const confirm = useConfirm();
  const callServer = useCallable();
  const { isOnline } = useRuntime();

  return useCallback(
    async (contract, request) => {
      if (!isOnline.get()) throw new CallError(contract.name, 'offline', OFFLINE_MESSAGE);
      let aiConsent = (await store.get('preferences'))?.data.aiConsent;
      if (aiConsent === undefined) {
        aiConsent = (await confirm(CONSENT_DIALOG)) ? 'granted' : 'declined';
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
