import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { colors, radius } from '../../theme';

export interface TimelineEntry {
  key: string | number;
  title: string;
  detail?: string;
  time: string;
}

/** `entries` are newest first. */
export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  return (
    <Column>
      {entries.map(({ key, title, detail, time }, index) => (
        <Row key={key} align="flex-start">
          <View style={[styles.dot, index === 0 && styles.latestDot]} />
          <Column gap="none" grow>
            <Text>{title}</Text>
            {Boolean(detail) && <Text variant="detail">{detail}</Text>}
          </Column>
          <Text variant="detail" isTabular style={styles.time}>
            {time}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  latestDot: { backgroundColor: colors.primary },
  time: { marginTop: 2 },
});
