import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';

interface LegendItem {
  label: string;
  marker: ReactNode;
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  return (
    <Row gap="lg" rowGap="xs" wrap style={styles.legend}>
      {items.map(({ label, marker }) => (
        <Row key={label} gap="sm">
          {marker}
          <Text variant="detail">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function Swatch({
  color,
  borderColor = color,
}: {
  color: string;
  borderColor?: string;
}): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />;
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
});
