import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmDialog, Notice, type ButtonProps } from '../ui';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** For a long form, in which a field with an error may be scrolled out of view. */
  reportsFieldErrors?: boolean;
}

/** The submit button, below the reason for which the last submit failed. */
export function SubmitButton({
  reportsFieldErrors,
  grow,
  ...button
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormikContext();
  const hasFieldErrors = reportsFieldErrors && form.submitCount > 0 && !form.isValid;
  const message: unknown = hasFieldErrors ? t('common.form.fixErrors') : form.status;

  return (
    <Column grow={grow}>
      {typeof message === 'string' && <Notice tone="alarm" message={message} />}
      <Button {...button} onPress={form.submitForm} isBusy={form.isSubmitting} />
    </Column>
  );
}

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
