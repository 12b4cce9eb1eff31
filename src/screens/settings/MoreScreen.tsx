import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileCard } from '../../components/settings/ProfileCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { IconTile, ListCard, ListRow } from '../../components/ui';
import { useDestinations } from '../../hooks/navigation/useDestinations';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { DESTINATION_ICONS } from '../../navigation/destinations';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { overflow } = useDestinations();
  const openTab = useOpenTab();

  return (
    <Screen title={t('common.destinations.More')}>
      <ScreenScroll layout="form">
        <ProfileCard />
        <ListCard>
          {overflow.map((destination) => (
            <ListRow
              key={destination}
              leading={<IconTile icon={DESTINATION_ICONS[destination][1]} />}
              title={t(`common.destinations.${destination}`)}
              onPress={() => openTab(destination)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
