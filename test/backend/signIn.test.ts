import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { sendCodeContract, verifyCodeContract } from '../../domain/contracts/signIn';
import { hashEmail } from '../../functions/src/accounts';
import { admin, createSignedInClient, createSignedOutClient } from '../support/backendClient';
import { createUniqueEmail, readSignInCode } from '../support/controlApi';

const client = createSignedOutClient();

async function requestCode(email = createUniqueEmail()) {
  await client.callFunction(sendCodeContract, { email });
  return { email, code: await readSignInCode(email) };
}

async function readCodeState(email) {
  return (await admin.firestore.doc(`signInCodes/${hashEmail(email)}`).get()).data();
}

async function signInWithToken(customToken) {
  return (await signInWithCustomToken(createSignedOutClient().auth, customToken)).user.uid;
}

test('a mailed code signs in to a new account whose role the server set', async () => {
  const { email, code } = await requestCode();
  const uid = await signInWithToken(
    (await client.callFunction(verifyCodeContract, { email, code })).customToken,
  );
  expect((await admin.firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
    email,
    role: 'patient',
  });
});

test('the server ignores case and spaces in the address and the code', async () => {
  const account = await createSignedInClient();
  const { code } = await requestCode(account.email);
  const { data } = await httpsCallable(
    client.functions,
    'verifyCode',
  )({ email: ` ${account.email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)} ` });
  expect(await signInWithToken(data.customToken)).toBe(account.uid);
});

test('the stored state holds a hash and not the code', async () => {
  const { email, code } = await requestCode();
  const state = await readCodeState(email);
  expect(state.codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(state)).not.toContain(code);
});

test('a code works once when two requests arrive together', async () => {
  const request = await requestCode();
  const results = await Promise.allSettled(
    [1, 2].map(() => client.callFunction(verifyCodeContract, request)),
  );
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code dies after five wrong attempts that arrive together', async () => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.allSettled(
    Array.from({ length: 7 }, () =>
      client.callFunction(verifyCodeContract, { email, code: wrongCode }),
    ),
  );

  expect((await readCodeState(email)).codeAttemptCount).toBe(5);
  await expect(client.callFunction(verifyCodeContract, { email, code })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('replies are the same with and without an account', async () => {
  const collectReplies = async email => [
    await client
      .callFunction(verifyCodeContract, { email, code: '000000' })
      .catch(error => [error.code, error.displayMessage]),
    await client.callFunction(sendCodeContract, { email }),
  ];
  expect(await collectReplies((await createSignedInClient()).email)).toEqual(
    await collectReplies(createUniqueEmail()),
  );
});

test('a mail failure is reported and can be retried at once', async () => {
  const email = createUniqueEmail('undeliverable');
  const expectedError = {
    code: 'unavailable',
    displayMessage: expect.stringContaining("couldn't send"),
  };
  await expect(client.callFunction(sendCodeContract, { email })).rejects.toMatchObject(
    expectedError,
  );
  await expect(client.callFunction(sendCodeContract, { email })).rejects.toMatchObject(
    expectedError,
  );
});
