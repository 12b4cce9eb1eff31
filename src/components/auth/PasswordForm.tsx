import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/common/useForm';
import { useSignIn } from '../../hooks/session/useSignIn';
import { i18n } from '../../i18n';
import { getErrorText } from '../../utils/errors';
import { normalizeServerUrl } from '../../utils/serverUrl';
import { emailRule, yup } from '../../utils/validation';
import { EmailField, PasswordField, SubmitButton, TextField } from '../forms';
import { Button, Column, Notice, Row, Text } from '../ui';

const targetSchema = yup.object({
  serverUrl: yup
    .string()
    .transform((address: string) => normalizeServerUrl(address) ?? '')
    .required(() => i18n.t('auth.serverAddressInvalid')),
  email: emailRule,
});
const schema = targetSchema.shape({ password: yup.string().required() });

export type SignInTarget = yup.InferType<typeof targetSchema>;

interface Props {
  target: SignInTarget;
  onCodeSent: (target: SignInTarget) => void;
}

export function PasswordForm({ target, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { hasSessionExpired, signInWithPassword, requestSignInCode } = useSignIn();
  const [isServerEditable, setIsServerEditable] = useState(target.serverUrl === '');
  const form = useForm({
    initialValues: { ...target, password: '' },
    schema,
    onSubmit: ({ serverUrl, ...credentials }) => signInWithPassword(serverUrl, credentials),
  });

  async function handleCodeRequest(): Promise<void> {
    if (!targetSchema.isValidSync(form.values)) {
      await form.setTouched({ serverUrl: true, email: true }, true);
      return;
    }
    const { serverUrl, email } = targetSchema.cast(form.values);
    try {
      await requestSignInCode(serverUrl, email);
      onCodeSent({ serverUrl, email });
    } catch (error) {
      form.setStatus(getErrorText(error));
    }
  }

  return (
    <FormikProvider value={form}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading" role="heading">
            {t('auth.signIn')}
          </Text>
          {!isServerEditable && (
            <Text variant="detail" numberOfLines={1}>
              {target.serverUrl}
            </Text>
          )}
        </Column>
        {!isServerEditable && (
          <Button
            variant="link"
            label={t('auth.changeServer')}
            onPress={() => setIsServerEditable(true)}
          />
        )}
      </Row>
      {hasSessionExpired && <Notice message={t('errors.invalid_token')} />}
      {isServerEditable && (
        <TextField
          name="serverUrl"
          label={t('auth.serverAddress')}
          hint={t('auth.serverAddressHint')}
          placeholder="plantroom.company.com"
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <EmailField name="email" label={t('auth.email')} autoComplete="username" />
      <PasswordField
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Column>
        <SubmitButton label={t('auth.signIn')} />
        <Button variant="secondary" label={t('auth.requestCode')} onPress={handleCodeRequest} />
      </Column>
    </FormikProvider>
  );
}
