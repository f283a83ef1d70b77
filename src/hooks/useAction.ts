import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';
import { useErrorMessage } from './useErrorMessage';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Calls made while one is pending are ignored, which absorbs double taps. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  /** Display text of the last failure. The caller must render it. */
  error: string | undefined;
}

export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const toErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string>();
  const isRunningRef = useRef(false);

  async function runTask(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await task(...args);
    } catch (cause) {
      setError(toErrorMessage(cause));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: runTask, isPending, error };
}

/** Wraps a quick task, such as a toggle, so that a failure shows as an error toast. */
export function useToastOnError<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => Promise<void> {
  const showToast = useToast();
  const toErrorMessage = useErrorMessage();
  return async (...args) => {
    try {
      await task(...args);
    } catch (error) {
      showToast({ message: toErrorMessage(error), isError: true });
    }
  };
}
