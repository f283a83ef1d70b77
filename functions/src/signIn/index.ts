import { createHmac, randomInt } from 'node:crypto';
import type { FunctionsErrorCode } from 'firebase-functions/https';
import {
  CODE_LIFETIME_MINUTES,
  RESEND_INTERVAL_SECONDS,
  sendCodeContract,
  verifyCodeContract,
} from '../../../domain/contracts/signIn';
import { findOrCreateAccount, hashEmail } from '../accounts';
import { auth, firestore } from '../admin';
import { createCallableError, definePublicCallable } from '../callable';
import { acceptInvitations } from '../caregiving/links';
import { SIGN_IN_CODE_KEY, SMTP_URL } from '../config';
import { createDeliveryError } from '../mail/deliveryError';
import { smtpMailer } from '../mail/smtpMailer';
import {
  RATE_WINDOW_MS,
  issueCode,
  redeemCode,
  revokeCode,
  type CodeRejection,
  type CodeState,
  type Transition,
} from './codePolicy';

const REJECTIONS: Record<CodeRejection, { code: FunctionsErrorCode; displayMessage: string }> = {
  resendTooSoon: {
    code: 'already-exists',
    displayMessage: `We've just sent a code. You can ask for another after ${RESEND_INTERVAL_SECONDS} seconds.`,
  },
  rateLimited: {
    code: 'resource-exhausted',
    displayMessage: 'Too many tries for this address. Please try again tomorrow.',
  },
  invalidCode: {
    code: 'permission-denied',
    displayMessage: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
};

function hashCode(email: string, code: string): string {
  return createHmac('sha256', SIGN_IN_CODE_KEY.value()).update(`${email}:${code}`).digest('hex');
}

// The transaction commits before the rejection is thrown, so concurrent attempts are all counted.
async function applyTransition(
  email: string,
  transition: (state: CodeState | undefined) => Transition,
): Promise<void> {
  const reference = firestore.doc(`signInCodes/${hashEmail(email)}`);
  const { rejection } = await firestore.runTransaction(async transaction => {
    const result = transition((await transaction.get(reference)).data() as CodeState | undefined);
    if (result.nextState) {
      transaction.set(reference, {
        ...result.nextState,
        deleteAfter: new Date(Date.now() + RATE_WINDOW_MS),
      });
    }
    return result;
  });
  if (rejection) {
    throw createCallableError(
      REJECTIONS[rejection].code,
      `Sign-in rejected: ${rejection}`,
      REJECTIONS[rejection].displayMessage,
    );
  }
}

export const sendCode = definePublicCallable(
  sendCodeContract,
  { secrets: [SIGN_IN_CODE_KEY, SMTP_URL] },
  async ({ email }) => {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = hashCode(email, code);
    await applyTransition(email, state => issueCode(state, codeHash, Date.now()));
    try {
      await smtpMailer.send(
        email,
        'Your Evengut sign-in code',
        `Your code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
      );
    } catch {
      await applyTransition(email, state => revokeCode(state, codeHash));
      throw createDeliveryError();
    }
    return {};
  },
);

export const verifyCode = definePublicCallable(
  verifyCodeContract,
  { secrets: [SIGN_IN_CODE_KEY] },
  async ({ email, code }) => {
    await applyTransition(email, state => redeemCode(state, hashCode(email, code), Date.now()));
    const uid = await findOrCreateAccount(firestore, email);
    await acceptInvitations(firestore, uid);
    return { customToken: await auth.createCustomToken(uid) };
  },
);
