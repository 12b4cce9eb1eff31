import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';
import { colors } from '../../theme';

export interface LabelledValueProps {
  label: string;
  value: string;
}

export function LabelledValue({ label, value }: LabelledValueProps): ReactNode {
  return (
    <Row gap="lg" align="flex-start">
      <Text color={colors.textSecondary}>{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
