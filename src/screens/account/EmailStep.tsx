import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { emailSchema } from '../../domain/account/schemas';
import { useFormat } from '../../i18n/useFormat';
import { createAccountClient } from '../../services/accountClient';
import { useServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/TextField';
import { SignInLayout } from './SignInLayout';
import { useAccountRequest } from './useAccountRequest';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { apiUrl } = useServices();
  const { runRequest, isPending, errorMessage, setErrorMessage } = useAccountRequest();
  const [text, setText] = useState(initialEmail);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitEmail(): void {
    const email = emailSchema.safeParse(text).data;
    if (email === undefined) return setErrorMessage(t(text.trim() === '' ? 'email.empty' : 'email.invalid'));
    void runRequest(async () => {
      await createAccountClient(apiUrl).requestCode(email, language);
      onCodeSent(email);
    });
  }

  return (
    <SignInLayout
      icon="key-outline"
      heading={t('email.heading')}
      message={t('email.message')}
      submitButton={<Button label={t('email.submit')} busy={isPending} onPress={submitEmail} />}
    >
      <Card>
        <TextField
          autoFocus
          label={t('email.label')}
          hint={t('email.hint')}
          error={errorMessage}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitEmail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          style={styles.input}
        />
      </Card>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'left', writingDirection: 'ltr' } });
