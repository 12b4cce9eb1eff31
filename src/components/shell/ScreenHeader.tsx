import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { colors, spacing } from '../../theme';
import { Button, Column, Row, Text, type ButtonProps } from '../ui';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s or a badge, beside the title. */
  actions?: ReactNode;
  /** Controls that stand beside the title in a wide window, and below it otherwise. */
  toolbar?: ReactNode;
}

interface Props extends ScreenHeaderProps {
  hasBackButton: boolean;
  isCompact: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  toolbar,
  hasBackButton,
  isCompact,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide, gutter } = useLayout();
  const navigation = useNavigation();

  return (
    <Column
      style={[
        { paddingHorizontal: gutter },
        isCompact ? styles.compact : [styles.large, { paddingTop: gutter }],
      ]}
    >
      <Row gap="sm">
        {hasBackButton && (
          <View style={styles.backButton}>
            <Button
              variant="link"
              icon="chevron-back"
              isIconOnly
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <Column gap="none" grow>
          <Text variant={isCompact ? 'subheading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant={isCompact ? 'detail' : 'body'}
              color={colors.textSecondary}
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap={isWide ? 'md' : 'sm'}>
          {isWide && toolbar}
          {actions}
        </Row>
      </Row>
      {!isWide && Boolean(toolbar) && (
        <Row gap="sm" wrap>
          {toolbar}
        </Row>
      )}
    </Column>
  );
}

/** A button for a screen's header, which shows only its icon on a phone. */
export function HeaderButton(props: ButtonProps & Required<Pick<ButtonProps, 'icon'>>): ReactNode {
  return <Button variant="secondary" isIconOnly={!useLayout().isTablet} {...props} />;
}

const styles = StyleSheet.create({
  large: { paddingBottom: spacing.lg },
  compact: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
});
