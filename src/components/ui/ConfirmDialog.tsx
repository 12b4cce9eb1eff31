import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';
import type { AsyncHandler } from '../../hooks/common/useAsyncHandler';
import { getErrorText } from '../../utils/errors';

interface Props {
  /** Names the thing that the action affects. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it rejects, the dialog stays open and shows why. */
  onConfirm: AsyncHandler;
  /** Called on cancel, and after `onConfirm` has succeeded. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [errorText, setErrorText] = useState<string>();

  async function handleConfirm(): Promise<void> {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
        grow
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
        grow
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {errorText !== undefined && <Notice tone="alarm" message={errorText} />}
    </Dialog>
  );
}
