import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../domain/account/credentials';
import { codeSchema } from '../../domain/account/schemas';
import type { Account, Session } from '../../domain/account/types';
import { useFormat } from '../../i18n/useFormat';
import { createAccountClient } from '../../services/accountClient';
import { useServices } from '../../services/context';
import { completeSignIn, selectOtherOwner } from '../../state/account/accountActions';
import { loadFullHistory } from '../../state/counter/history';
import { useAppStore } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';
import { FONTS } from '../../ui/theme/tokens';
import { MergeDialog } from './MergeDialog';
import { SignInLayout } from './SignInLayout';
import { useAccountRequest } from './useAccountRequest';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { apiUrl } = useServices();
  const store = useAppStore();
  const { runRequest, isPending, errorMessage, setErrorMessage } = useAccountRequest();
  const [text, setText] = useState('');
  const [isResent, setResent] = useState(false);
  const [accountSwitch, setAccountSwitch] = useState<{ session: Session; previousOwner: Account } | null>(
    null,
  );

  async function verifyCode(code: string): Promise<void> {
    const session = await createAccountClient(apiUrl).createSession(email, code);
    Keyboard.dismiss();
    const previousOwner = selectOtherOwner(store.getState(), session.account);
    if (!previousOwner) return store.dispatch(completeSignIn(session, 'merge'));
    // The dialog warns about unsynced tallies of any month.
    await store.dispatch(loadFullHistory());
    setAccountSwitch({ session, previousOwner });
  }

  async function resendCode(): Promise<void> {
    await createAccountClient(apiUrl).requestCode(email, language);
    setText('');
    setResent(true);
  }

  function submitCode(codeText: string): void {
    const code = codeSchema.safeParse(codeText).data;
    if (code === undefined) setErrorMessage(t('code.invalid', { length: CODE_LENGTH }));
    else void runRequest(() => verifyCode(code));
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    if (codeSchema.safeParse(nextText).success) submitCode(nextText);
  }

  return (
    <SignInLayout
      icon="email-open-outline"
      heading={t('code.heading')}
      message={t(isResent ? 'code.resent' : 'code.message')}
      email={email}
      submitButton={<Button label={t('signIn')} busy={isPending} onPress={() => submitCode(text)} />}
    >
      <Card>
        <TextField
          autoFocus
          label={t('code.label')}
          hint={t('code.hint', { minutes: CODE_LIFETIME_MINUTES })}
          error={errorMessage}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitCode(text)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </Card>
      <ButtonRow>
        <Button variant="plain" label={t('code.changeEmail')} disabled={isPending} onPress={onChangeEmail} />
        <Button
          variant="plain"
          label={t('code.resend')}
          disabled={isPending}
          onPress={() => runRequest(resendCode)}
        />
      </ButtonRow>
      {accountSwitch && (
        <MergeDialog {...accountSwitch} onComplete={() => setAccountSwitch(null)} onCancel={onChangeEmail} />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    fontFamily: FONTS.medium,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
