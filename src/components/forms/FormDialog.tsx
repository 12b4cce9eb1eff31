import { FormikProvider, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';

import { DiscardDialog, SubmitButton } from './FormControls';
import type { FormContainerProps } from './FormScreen';
import { useForm } from '../../hooks/common/useForm';
import { Dialog } from '../ui';

interface Props<Values, Output> extends FormContainerProps<Values, Output> {
  title: string;
  isDestructive?: boolean;
  /** Called on cancel, and after `onSubmit` has succeeded. */
  onClose: () => void;
}

/** A short form in a dialog. Closing it with unsaved changes asks first. */
export function FormDialog<Values extends FormikValues, Output>({
  title,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
  ...options
}: Props<Values, Output>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    ...options,
    async onSubmit(output) {
      await onSubmit(output);
      onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <Dialog
        title={title}
        onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <SubmitButton label={submitLabel} variant={isDestructive ? 'danger' : 'primary'} grow />
        }
      >
        {typeof children === 'function' ? children(form) : children}
        {isConfirmingDiscard && (
          <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
        )}
      </Dialog>
    </FormikProvider>
  );
}
