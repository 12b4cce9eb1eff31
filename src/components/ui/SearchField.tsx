import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Input } from './Input';

const MAX_SEARCH_LENGTH = 120;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Shown while the field is empty. */
  accessory?: ReactNode;
}

export function SearchField({ label, value, onChange, accessory }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value ? (
          <Button
            variant="link"
            icon="close"
            isIconOnly
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : (
          accessory
        )
      }
    />
  );
}
