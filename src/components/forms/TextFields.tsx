import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { Field, useFormField, type FieldProps } from './Field';
import { MAX_NOTE_LENGTH } from '../../utils/validation';
import { Button, Chip, Input, Row, type InputProps } from '../ui';

/** The numeric keypads of iOS have no minus sign. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type TextFieldProps = FieldProps & InputProps;

/** `children` are shown between the label and the input. */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  grow,
  children,
  ...input
}: TextFieldProps): ReactNode {
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  return (
    <Field name={name} label={label} hint={hint} isOptional={isOptional} grow={grow}>
      {children}
      <Input
        label={label}
        value={value}
        onChangeText={setValue}
        // A field that is only passed through shows no "required" error before the submit.
        onBlur={value ? markTouched : undefined}
        tone={error ? 'alarm' : undefined}
        {...input}
      />
    </Field>
  );
}

export function NumberField({
  isSigned,
  ...props
}: TextFieldProps & { isSigned?: boolean }): ReactNode {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
      // The numeric keypads of iOS have no return key. This adds one above them.
      enterKeyHint="done"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      icon="mail-outline"
      placeholder="name@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <Button
      variant="link"
      isIconOnly
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggle}
      {...props}
    />
  );
}

/** A multi-line field. Tapping one of `presets` fills it in, or adds to what the user has typed. */
export function NoteField({
  presets = [],
  ...props
}: TextFieldProps & { presets?: readonly string[] }): ReactNode {
  const { value, setValue } = useFormField<string>(props.name);
  const typedText = presets.includes(value) ? '' : value.trim();
  return (
    <TextField multiline maxLength={MAX_NOTE_LENGTH} {...props}>
      {presets.length > 0 && (
        <Row gap="sm" rowGap="none" wrap>
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              isSelected={value === preset}
              onPress={() => setValue(`${typedText}\n${preset}`.trim())}
            />
          ))}
        </Row>
      )}
    </TextField>
  );
}
