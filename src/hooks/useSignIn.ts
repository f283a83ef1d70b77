import { useEffect, useState } from 'react';
import { CallError } from '../../domain/contracts/callError';
import {
  RESEND_INTERVAL_SECONDS,
  emailSchema,
  sendCodeContract,
  verifyCodeContract,
} from '../../domain/contracts/signIn';
import { useRuntime } from '../context/RuntimeContext';
import { useAction, type Action } from './useAction';
import { useCallable } from './useCallable';

interface SentCode {
  /** The normalised address. */
  email: string;
  resendAtMs: number;
}

export interface CodeRequest {
  sentCode: SentCode | undefined;
  secondsUntilResend: number;
  sendCode: Action<[email: string]>;
  changeAddress(): void;
}

export function useCodeRequest(): CodeRequest {
  const { ports } = useRuntime();
  const callServer = useCallable();
  const [sentCode, setSentCode] = useState<SentCode>();
  const [secondsUntilResend, setSecondsUntilResend] = useState(0);

  // Derived from the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    if (!sentCode) return undefined;
    const updateCountdown = (): void =>
      setSecondsUntilResend(
        Math.max(0, Math.ceil((sentCode.resendAtMs - ports.clock.now().getTime()) / 1000)),
      );
    updateCountdown();
    const timer = setInterval(updateCountdown, 1000);
    return () => clearInterval(timer);
  }, [sentCode, ports]);

  const sendCode = useAction(async (email: string) => {
    try {
      await callServer(sendCodeContract, { email });
    } catch (error) {
      // A code sent within the resend interval is still valid, so the flow can continue.
      if (!(error instanceof CallError && error.code === 'already-exists')) throw error;
    }
    setSentCode({
      email: emailSchema.parse(email),
      resendAtMs: ports.clock.now().getTime() + RESEND_INTERVAL_SECONDS * 1000,
    });
  });

  return { sentCode, secondsUntilResend, sendCode, changeAddress: () => setSentCode(undefined) };
}

export function useVerifyCode(onSignedIn: () => void): Action<[email: string, code: string]> {
  const { session } = useRuntime();
  const callServer = useCallable();
  return useAction(async (email: string, code: string) => {
    const { customToken } = await callServer(verifyCodeContract, { email, code });
    await session.signIn(email, customToken);
    onSignedIn();
  });
}
