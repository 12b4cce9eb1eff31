import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PushPermissionHint } from './PushPermissionHint';
import {
  PUSH_PREFERENCE_NAMES,
  usePushPreferences,
} from '../../hooks/notifications/usePushPreferences';
import { useProfile } from '../../hooks/session/useProfile';
import { spacing } from '../../theme';
import { PendingBadge } from '../queue/PendingBadge';
import { Card, Notice, Row, SectionHeader, SwitchRow, Text } from '../ui';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { role, isAdmin } = useProfile();
  const { preferences, isPending, setPreference } = usePushPreferences();

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <SectionHeader title={t('notifications.title')} />
        {isPending && <PendingBadge />}
      </Row>
      <PushPermissionHint />
      {isAdmin ? (
        <Notice icon="mail" message={t('notifications.adminNote')} />
      ) : (
        PUSH_PREFERENCE_NAMES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`notifications.preferences.${name}.label`)}
            hint={t(`notifications.preferences.${name}.hint`)}
            value={preferences[name]}
            onChange={(isEnabled) => setPreference(name, isEnabled)}
          />
        ))
      )}
      {role === 'manager' && <Text variant="detail">{t('notifications.managerNote')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the badge, so that the switches do not move when it appears.
  header: { minHeight: spacing.xl },
});
