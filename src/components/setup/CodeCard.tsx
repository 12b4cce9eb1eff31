import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Card, Column, SectionHeader, Text } from '../ui';

interface Props {
  title: string;
  description: string;
  code: string;
  children?: ReactNode;
}

/** Text for a machine, which the user can select or share. */
export function CodeCard({ title, description, code, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Column gap="none">
        <SectionHeader
          title={title}
          action={{
            icon: 'share-outline',
            label: t('setup.gateway.share'),
            onPress: () => Share.share({ message: code }),
          }}
        />
        <Text variant="detail">{description}</Text>
      </Column>
      <View style={styles.block}>
        <Text variant="detail" color={colors.textInverse} selectable style={styles.code}>
          {code}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  block: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.text },
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', lineHeight: 20 },
});
