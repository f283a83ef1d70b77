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

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

export const [ConfirmContext, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('ConfirmContext');

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>(resolve => setQueue(requests => [...requests, { options, resolve }])),
    [],
  );
  const [request] = queue;

  function settleRequest(isConfirmed: boolean): void {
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
        >
          <AppText color="muted">{request.options.message}</AppText>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
