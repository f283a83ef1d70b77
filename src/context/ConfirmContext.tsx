import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import AppText from '../components/AppText';
import Dialog from '../components/Dialog';
import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Undefined when the dialog was dismissed without an answer. */
type ConfirmResult = boolean | undefined;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: ConfirmResult): void;
}

export const [ConfirmContext, useDismissibleConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<ConfirmResult>>('ConfirmContext');

/** Treats a dismissal as a refusal. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const confirm = useDismissibleConfirm();
  return useCallback(async options => (await confirm(options)) ?? false, [confirm]);
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<ConfirmResult>(resolve =>
        setQueue(requests => [...requests, { options, resolve }]),
      ),
    [],
  );
  const [request] = queue;

  function settleRequest(isConfirmed: ConfirmResult): void {
    setQueue(requests => requests.filter(other => other !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          {...request.options}
          onConfirm={() => settleRequest(true)}
          onCancel={() => settleRequest(false)}
          onDismiss={() => settleRequest(undefined)}
        >
          <AppText color="muted">{request.options.message}</AppText>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
