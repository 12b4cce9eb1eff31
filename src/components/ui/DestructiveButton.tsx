import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

export interface DestructiveButtonProps {
  label: string;
  icon?: IconName;
  /** The dialog's question, which names the record. */
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm: () => Promise<unknown>;
}

/** A button whose action cannot be undone, and so asks first. */
export function DestructiveButton({
  label,
  icon = 'trash-outline',
  ...dialog
}: DestructiveButtonProps): ReactNode {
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
