import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../src/components/ui';
import { colors, radius, spacing } from '../../src/theme';
import type { DatePickerProps } from '../../src/types/deviceServices';

const INPUT_STYLE = {
  padding: spacing.md,
  fontSize: 18,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radius.control,
};

export function BrowserDatePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={text === ''}
          onPress={() => onConfirm(text)}
          grow
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Dialog>
  );
}
