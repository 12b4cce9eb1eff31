import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/common/useLayout';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useOldestPoints } from '../../hooks/setup/usePoints';
import type { GatewayRead } from '../../types/api';
import { describeGatewayState, selectSamplePoint } from '../../utils/gateways';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

const APPEARANCES = {
  waiting: { icon: 'hourglass', tone: 'info' },
  contacted: { icon: 'radio', tone: 'info' },
  revoked: { icon: 'ban', tone: 'offline' },
} as const;

function getGatewayState({ revokedAt, lastContactAt }: GatewayRead): keyof typeof APPEARANCES {
  if (revokedAt) return 'revoked';
  return lastContactAt ? 'contacted' : 'waiting';
}

export function GatewayIcon({ gateway }: { gateway: GatewayRead }): ReactNode {
  return <IconTile {...APPEARANCES[getGatewayState(gateway)]} />;
}

interface Props {
  gateway: GatewayRead;
  /** For a gateway that was just created, whose first contact leads on to the sample's equipment. */
  isNew: boolean;
}

export function GatewayStatusCard({ gateway, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const timeZone = useTimeZone(gateway.projectId);
  const point = selectSamplePoint(useOldestPoints(gateway.projectId).data ?? []);
  const state = getGatewayState(gateway);

  const liveDataButton = isNew && state === 'contacted' && point && (
    <Button
      icon="pulse"
      label={t('setup.gateway.seeLiveData')}
      onPress={() =>
        navigation.navigate('EquipmentDetail', {
          equipmentId: point.equipmentId,
          pointId: point.id,
        })
      }
    />
  );
  return (
    <Card>
      <Row>
        <IconTile {...APPEARANCES[state]} size="medium" />
        <Column gap="none" grow>
          <Text variant="subheading">{describeGatewayState(gateway, timeZone)}</Text>
          <Text variant="detail">{t(`setup.gateway.stateHints.${state}`)}</Text>
        </Column>
        {isTablet && liveDataButton}
      </Row>
      {!isTablet && liveDataButton}
    </Card>
  );
}
