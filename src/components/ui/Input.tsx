import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  textVariants,
  tones,
  type Tone,
} from '../../theme';

interface FrameProps {
  icon?: IconName;
  /** Colours the border: `alarm` for an error, `warning` for a flagged value. */
  tone?: Tone;
  /** Buttons at the trailing edge. */
  accessory?: ReactNode;
}

/** The outline that text inputs, selects and date fields share. */
export function InputFrame({
  icon,
  tone,
  accessory,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <Row gap="none" style={[styles.frame, tone && { borderColor: tones[tone].indicator }]}>
      <Row gap="sm" style={styles.content}>
        {icon && <Icon name={icon} />}
        {children}
      </Row>
      {accessory}
    </Row>
  );
}

export interface InputProps extends TextInputProps, FrameProps {
  label: string;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  tone,
  accessory,
  unit,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} tone={tone ?? (isFocused ? 'info' : undefined)} accessory={accessory}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // A multi-line field grows. iOS keeps its caret above the keyboard only if it cannot scroll.
        scrollEnabled={props.multiline ? false : undefined}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {Boolean(unit) && <Text color={colors.textSecondary}>{unit}</Text>}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: textVariants.body.fontSize,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
