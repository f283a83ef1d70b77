import { timingSafeEqual } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, RESEND_INTERVAL_SECONDS } from '../../../domain/contracts/signIn';

export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_SENDS_PER_WINDOW = 10;
export const MAX_ATTEMPTS_PER_WINDOW = 25;
export const RATE_WINDOW_MS = 24 * 60 * 60 * 1000;

/** The document at `signInCodes/{email hash}`. */
export interface CodeState {
  /** Empty when there is no usable code. */
  codeHash: string;
  sentAtMs: number;
  codeAttemptCount: number;
  windowStartMs: number;
  windowSendCount: number;
  windowAttemptCount: number;
}

export type CodeRejection = 'resendTooSoon' | 'rateLimited' | 'invalidCode';

export interface Transition {
  /** Undefined when the stored state does not change. */
  nextState?: CodeState;
  rejection?: CodeRejection;
}

function getCurrentState(state: CodeState | undefined, nowMs: number): CodeState {
  const newWindow = { windowStartMs: nowMs, windowSendCount: 0, windowAttemptCount: 0 };
  if (!state) return { codeHash: '', sentAtMs: 0, codeAttemptCount: 0, ...newWindow };
  return nowMs - state.windowStartMs < RATE_WINDOW_MS ? state : { ...state, ...newWindow };
}

export function issueCode(
  stored: CodeState | undefined,
  codeHash: string,
  nowMs: number,
): Transition {
  const state = getCurrentState(stored, nowMs);
  if (nowMs - state.sentAtMs < RESEND_INTERVAL_SECONDS * 1000)
    return { rejection: 'resendTooSoon' };
  if (state.windowSendCount >= MAX_SENDS_PER_WINDOW) return { rejection: 'rateLimited' };
  return {
    nextState: {
      ...state,
      codeHash,
      sentAtMs: nowMs,
      codeAttemptCount: 0,
      windowSendCount: state.windowSendCount + 1,
    },
  };
}

/** Undoes `issueCode` after a mail failure, so the user can retry at once. */
export function revokeCode(stored: CodeState | undefined, codeHash: string): Transition {
  if (stored?.codeHash !== codeHash) return {};
  return {
    nextState: {
      ...stored,
      codeHash: '',
      sentAtMs: 0,
      windowSendCount: stored.windowSendCount - 1,
    },
  };
}

export function redeemCode(
  stored: CodeState | undefined,
  codeHash: string,
  nowMs: number,
): Transition {
  const state = getCurrentState(stored, nowMs);
  if (state.windowAttemptCount >= MAX_ATTEMPTS_PER_WINDOW) return { rejection: 'rateLimited' };
  const isExpired = nowMs - state.sentAtMs > CODE_LIFETIME_MINUTES * 60_000;
  if (state.codeHash === '' || isExpired || state.codeAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    return { rejection: 'invalidCode' };
  }
  if (timingSafeEqual(Buffer.from(state.codeHash), Buffer.from(codeHash))) {
    return { nextState: { ...state, codeHash: '' } };
  }
  return {
    nextState: {
      ...state,
      codeAttemptCount: state.codeAttemptCount + 1,
      windowAttemptCount: state.windowAttemptCount + 1,
    },
    rejection: 'invalidCode',
  };
}
