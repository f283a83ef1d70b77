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

interface SignInFlow {
  /** The normalised address, once a code has been sent to it. */
  codeRecipient: string | undefined;
  secondsUntilResend: number;
  sendCode: Action<[email: string]>;
  verifyCode: Action<[email: string, code: string]>;
  changeAddress(): void;
}

export function useSignIn(onSignedIn: () => void): SignInFlow {
  const { session, ports } = useRuntime();
  const callServer = useCallable();
  const [sentCode, setSentCode] = useState<{ email: string; resendAtMs: number }>();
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

  const verifyCode = useAction(async (email: string, code: string) => {
    const { customToken } = await callServer(verifyCodeContract, { email, code });
    await session.signIn(email, customToken);
    onSignedIn();
  });

  return {
    codeRecipient: sentCode?.email,
    secondsUntilResend,
    sendCode,
    verifyCode,
    changeAddress: () => setSentCode(undefined),
  };
}
