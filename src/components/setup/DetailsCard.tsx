import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { LabelledValue, ListCard, type LabelledValueProps } from '../ui';

interface Props {
  /** One `DetailRow` per field. */
  children: ReactNode;
  onEdit: () => void;
}

export function DetailsCard({ children, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      title={t('setup.details')}
      action={{ icon: 'create-outline', label: t('common.edit'), onPress: onEdit }}
    >
      {children}
    </ListCard>
  );
}

export function DetailRow(props: LabelledValueProps): ReactNode {
  return (
    <View style={styles.row}>
      <LabelledValue {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
