import { useCallback } from 'react';
import { DisplayableError, getDisplayMessage } from '../../domain/errors';
import { usePorts } from '../context/RuntimeContext';

/** Returns a function that converts an error to display text and reports unexpected errors. */
export function useErrorMessage(): (error: unknown) => string {
  const { crashReporter } = usePorts();
  return useCallback(
    error => {
      if (!(error instanceof DisplayableError)) crashReporter.report(error);
      return getDisplayMessage(error);
    },
    [crashReporter],
  );
}
