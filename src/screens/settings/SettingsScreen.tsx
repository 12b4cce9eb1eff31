import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { QueueCard } from '../../components/queue/QueueCard';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { Screen, ScreenScroll } from '../../components/shell';
import { PasswordSettings } from '../../components/staff/PasswordSettings';
import { Card, SectionHeader, SegmentedControl, Text } from '../../components/ui';
import { useSession } from '../../context/AccountContext';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { setLanguage, useSettingsStore } from '../../stores/settingsStore';
import { joinDetails } from '../../utils/text';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  const language = useSettingsStore((settings) => settings.language);

  return (
    <Screen title={t('common.destinations.Settings')}>
      <ScreenScroll layout="form">
        <ProfileCard />
        <QueueCard />
        <Card>
          <SectionHeader title={t('settings.language')} />
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
            grow
          />
        </Card>
        <NotificationSettings />
        <PasswordSettings />
        <SignOutButton />
        <Text variant="detail" align="center">
          {joinDetails(
            t('settings.version', { version: Constants.expoConfig?.version }),
            serverUrl,
          )}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
