import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, type IconName } from '../ui';

interface Props {
  label: string;
  icon?: IconName;
  /** The dialog's question, which names the record. */
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm: () => Promise<unknown>;
}

/** A button whose action cannot be undone, and so asks first. */
export function DestructiveButton({ label, icon = 'trash-outline', ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerSecondary"
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={t('common.delete')}
          {...dialog}
          isDestructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Deletes the record that the surrounding `FormScreen` edits, then closes the form. */
export function FormDeleteButton({ onConfirm, ...button }: Props): ReactNode {
  const navigation = useNavigation();
  const { setSubmitting } = useFormikContext();

  async function deleteRecord(): Promise<void> {
    // A submitting form can be left without the question about unsaved changes.
    setSubmitting(true);
    try {
      await onConfirm();
      navigation.goBack();
    } finally {
      setSubmitting(false);
    }
  }

  return <DestructiveButton {...button} onConfirm={deleteRecord} />;
}
