import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInTarget } from './PasswordForm';
import { useForm } from '../../hooks/common/useForm';
import { useSignIn } from '../../hooks/session/useSignIn';
import { i18n } from '../../i18n';
import { showToast } from '../../stores/toastStore';
import { colors } from '../../theme';
import { yup } from '../../utils/validation';
import { SubmitButton, TextField } from '../forms';
import { Button, Column, Row, Text } from '../ui';

const schema = yup.object({
  code: yup
    .string()
    .transform((code: string) => code.normalize('NFKC').replace(/\s/g, ''))
    .required()
    .matches(/^\d{6}$/, () => i18n.t('auth.codeInvalid')),
});

interface Props {
  target: SignInTarget;
  onUsePassword: () => void;
}

export function CodeForm({ target: { serverUrl, email }, onUsePassword }: Props): ReactNode {
  const { t } = useTranslation();
  const { signInWithCode, requestSignInCode } = useSignIn();
  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit: ({ code }) => signInWithCode(serverUrl, { email, code }),
  });

  async function resendCode(): Promise<void> {
    await requestSignInCode(serverUrl, email);
    showToast(t('auth.codeResent'));
  }

  return (
    <FormikProvider value={form}>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('auth.codeTitle')}
        </Text>
        <Text color={colors.textSecondary}>{t('auth.codeSent', { email })}</Text>
      </Column>
      <TextField
        name="code"
        label={t('auth.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => form.handleSubmit()}
      />
      <SubmitButton label={t('auth.signIn')} />
      <Row justify="space-between" wrap>
        <Button variant="link" label={t('auth.usePassword')} onPress={onUsePassword} />
        <Button variant="link" label={t('auth.resendCode')} onPress={resendCode} />
      </Row>
    </FormikProvider>
  );
}
