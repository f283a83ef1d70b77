import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastContent } from '../components/Toast';
import { createRequiredContext } from './createRequiredContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

export const [ToastContext, useToast] =
  createRequiredContext<(toast: ToastContent) => void>('ToastContext');

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent>();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(undefined)} />}
    </ToastContext>
  );
}
