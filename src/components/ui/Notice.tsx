import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, spacing, tones, type Tone } from '../../theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  normal: 'checkmark-circle',
  warning: 'warning',
  alarm: 'alert-circle',
  offline: 'cloud-offline',
  info: 'information-circle',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** An inline hint, warning or error. */
export function Notice({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Row
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="detail" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: spacing.md },
});
