import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Flex';
import { colors, radius, spacing } from '../../theme';

interface Props {
  /** Shows one block of this height, in place of list rows. */
  height?: number;
  rowCount?: number;
}

export function Skeleton({ height, rowCount = 5 }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {height === undefined ? (
        Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
            <View style={[styles.block, styles.tile]} />
            <Column gap="sm" grow>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        ))
      ) : (
        <View style={[styles.block, { height }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  block: { borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  tile: { width: 40, height: 40 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 10 },
});
