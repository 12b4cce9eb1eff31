import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { colors, sizes, spacing } from '../../theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <Row style={styles.row}>
      <Column gap="none" grow>
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && <Text variant="detail">{hint}</Text>}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ true: colors.primary, false: colors.borderStrong }}
        thumbColor={colors.surface}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
