import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';
import { CODE_LIFETIME_MINUTES } from '../../domain/contracts/signIn';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import TextField from '../components/Form/TextField';
import Screen from '../components/Screen/Screen';
import { AccountContext } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useCodeRequest, useVerifyCode, type CodeRequest } from '../hooks/useSignIn';

function CodeStep({ email, request }: { email: string; request: CodeRequest }): ReactElement {
  const { secondsUntilResend, sendCode, changeAddress } = request;
  const navigation = useNavigation();
  const { session } = useRuntime();
  const openAccount = useContext(AccountContext);
  const [code, setCode] = useState('');
  // Opening a different account replaces the navigator; renewing the same one does not.
  const verifyCode = useVerifyCode(() => {
    if (session.getAccount() === openAccount) navigation.goBack();
  });
  useHardwareBack(useIsFocused(), changeAddress);

  const submitCode = (): Promise<void> => verifyCode.run(email, code);
  return (
    <Screen
      title="Sign in"
      onBack={changeAddress}
      footer={<Button label="Sign in" isLoading={verifyCode.isPending} onPress={submitCode} />}
    >
      <AppText variant="title">Check your email</AppText>
      <AppText color="muted">
        We sent a code to {email}. It works for {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <TextField
        key="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={setCode}
        onSubmitEditing={submitCode}
      />
      <Banner tone="danger" message={verifyCode.error} />
      <Button
        label={
          secondsUntilResend > 0 ? `Send a new code in ${secondsUntilResend} s` : 'Send a new code'
        }
        variant="text"
        disabled={secondsUntilResend > 0}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.run(email)}
      />
      <Banner tone="danger" message={sendCode.error} />
    </Screen>
  );
}

export default function SignInScreen(): ReactElement {
  const openAccount = useContext(AccountContext);
  const [email, setEmail] = useState(openAccount?.identity.email ?? '');
  const request = useCodeRequest();
  const { sentCode, sendCode } = request;
  // The key clears the typed code and its error when a new code is sent.
  if (sentCode)
    return <CodeStep key={sentCode.resendAtMs} email={sentCode.email} request={request} />;

  const submitEmail = (): Promise<void> => sendCode.run(email);
  return (
    <Screen
      title="Sign in"
      footer={<Button label="Send code" isLoading={sendCode.isPending} onPress={submitEmail} />}
    >
      <AppText variant="title">What's your email?</AppText>
      <AppText color="muted">
        We'll send you a six-digit code, so there is no password to remember. New here? This creates
        your account.
      </AppText>
      <TextField
        key="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={email}
        onChange={setEmail}
        onSubmitEditing={submitEmail}
      />
      <Banner tone="danger" message={sendCode.error} />
    </Screen>
  );
}
