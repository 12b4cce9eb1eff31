import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, Divider, Row } from '../ui';

interface Props {
  children: ReactNode;
  /** Buttons that stay at the bottom of the pane. */
  footer?: ReactNode;
}

/** A full-height card for the detail in a `ListDetailLayout`. */
export function DetailPane({ children, footer }: Props): ReactNode {
  return (
    <Card style={styles.pane}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <>
          <Divider />
          <Row wrap style={styles.footer}>
            {footer}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 0, padding: 0, marginBottom: spacing.xl, overflow: 'hidden' },
  content: { flexGrow: 1, padding: 20 },
  footer: { paddingHorizontal: 20, paddingVertical: spacing.lg },
});
