import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, useFormField, type FieldProps } from './Field';
import { colors, spacing } from '../../theme';
import { Button, Icon, InputFrame, Text, Touchable, type IconName } from '../ui';

interface Props extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  renderDialog: (onClose: () => void) => ReactNode;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({
  icon,
  valueText,
  renderDialog,
  onClear,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const { error } = useFormField(field.name);
  const [isOpen, setIsOpen] = useState(false);
  const displayText = valueText ?? t('common.choose');
  const clearButton = onClear && valueText !== undefined && (
    <Button variant="link" icon="close" isIconOnly label={t('common.clear')} onPress={onClear} />
  );

  return (
    <Field {...field}>
      <InputFrame icon={icon} tone={error ? 'alarm' : undefined} accessory={clearButton}>
        <Touchable
          aria-label={`${field.label} ${displayText}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Text
            color={valueText ? colors.text : colors.textSecondary}
            numberOfLines={1}
            style={styles.value}
          >
            {displayText}
          </Text>
          {!clearButton && <Icon name="chevron-down" size={18} />}
        </Touchable>
      </InputFrame>
      {isOpen && renderDialog(() => setIsOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  value: { flex: 1 },
});
