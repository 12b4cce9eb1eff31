import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, textVariants, type TextVariant } from '../../theme';

const CHINESE_PATTERN = /[\u3400-\u9fff]/;

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to the secondary colour for the `detail` variant, and to the main colour otherwise. */
  color?: string;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, so that a live value does not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...props
}: Props): ReactNode {
  const { weight, ...metrics } = textVariants[variant];
  // Chinese glyphs that fall back from Inter lose their weight, so such text uses the system font.
  const hasChinese = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && CHINESE_PATTERN.test(child),
  );
  const textStyle: TextStyle = {
    ...metrics,
    ...(hasChinese ? { fontWeight: weight } : { fontFamily: fontFamilies[weight] }),
    color: color ?? (variant === 'detail' ? colors.textSecondary : colors.text),
    textAlign: align,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    flexShrink: 1,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} style={[textStyle, style]} />
  );
}
