import {
  MAX_ATTEMPTS_PER_WINDOW,
  MAX_SENDS_PER_WINDOW,
  RATE_WINDOW_MS,
  issueCode,
  redeemCode,
} from './codePolicy';

const SENT_AT_MS = Date.UTC(2026, 0, 1);
const issued = issueCode(undefined, 'right', SENT_AT_MS).nextState;

test.each([
  [29_999, 'resendTooSoon'],
  [30_000, undefined],
])('a resend after %i ms gives rejection %s', (elapsedMs, expected) => {
  expect(issueCode(issued, 'other', SENT_AT_MS + elapsedMs).rejection).toBe(expected);
});

test.each([
  [600_000, undefined],
  [600_001, 'invalidCode'],
])('the right code after %i ms gives rejection %s', (elapsedMs, expected) => {
  expect(redeemCode(issued, 'right', SENT_AT_MS + elapsedMs).rejection).toBe(expected);
});

test('the right code still works after one wrong attempt', () => {
  const { nextState } = redeemCode(issued, 'wrong', SENT_AT_MS);
  expect(redeemCode(nextState, 'right', SENT_AT_MS).rejection).toBeUndefined();
});

test('a new code invalidates the previous one', () => {
  const { nextState } = issueCode(issued, 'newer', SENT_AT_MS + 30_000);
  expect(redeemCode(nextState, 'right', SENT_AT_MS + 30_000).rejection).toBe('invalidCode');
});

test.each([
  [RATE_WINDOW_MS - 1, 'rateLimited'],
  [RATE_WINDOW_MS, undefined],
])('a send over the cap after %i ms gives rejection %s', (elapsedMs, expected) => {
  const state = { ...issued, windowSendCount: MAX_SENDS_PER_WINDOW };
  expect(issueCode(state, 'other', SENT_AT_MS + elapsedMs).rejection).toBe(expected);
});

test('the daily attempt cap rejects even the right code', () => {
  const state = { ...issued, windowAttemptCount: MAX_ATTEMPTS_PER_WINDOW };
  expect(redeemCode(state, 'right', SENT_AT_MS).rejection).toBe('rateLimited');
});
