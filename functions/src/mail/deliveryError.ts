import type { HttpsError } from 'firebase-functions/https';
import { createCallableError } from '../callable';

export function createDeliveryError(): HttpsError {
  return createCallableError(
    'unavailable',
    'SMTP delivery failed',
    "We couldn't send the email. Check the address and try again.",
  );
}
