import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Column, IconTile, Row, Text, type IconName } from '../ui';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  trailing: ReactNode;
  children: ReactNode;
}

/** A row of a `ListCard` for a flag or a correction, whose explanation is never truncated. */
export function RecordRow({ icon, tone, title, trailing, children }: Props): ReactNode {
  return (
    <Row style={styles.row}>
      <Row align="flex-start" grow>
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" grow>
          <Text variant="bodyStrong">{title}</Text>
          {children}
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
