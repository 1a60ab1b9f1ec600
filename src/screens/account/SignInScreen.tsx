import { useEffect, useState } from 'react';
import { selectSignedInAccount } from '../../state/account/account';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const account = useAppSelector(selectSignedInAccount);
  const expiredEmail = useAppSelector(({ account }) =>
    account.status === 'expired' ? account.owner?.email : undefined,
  );
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  useEffect(() => {
    if (account) navigation.popTo('Account');
  }, [account, navigation]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  ) : (
    <CodeStep email={email} onChangeEmail={() => setStep('email')} />
  );
}
