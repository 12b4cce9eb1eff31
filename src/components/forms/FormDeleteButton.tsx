import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { DestructiveButton, type DestructiveButtonProps } from '../ui';

/** Deletes the record that the surrounding `FormScreen` edits, then closes the form. */
export function FormDeleteButton({ onConfirm, ...button }: DestructiveButtonProps): ReactNode {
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
