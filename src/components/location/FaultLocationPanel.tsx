import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPlanButton } from './PlanButtons';
import type { FaultLocation, LocatedEquipment } from '../../hooks/location/useFaultLocation';
import { useProfile } from '../../hooks/session/useProfile';
import { spacing } from '../../theme';
import { formatFloor, formatLocation, joinDetails } from '../../utils/text';
import { AlarmRow } from '../alarms/AlarmRow';
import { StatusBadge } from '../equipment/StatusBadge';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import { PendingBadge } from '../queue/PendingBadge';
import {
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  PagedList,
  Row,
  SectionHeader,
  Text,
  TONE_ICONS,
} from '../ui';

interface Props {
  equipment: LocatedEquipment;
  location: FaultLocation;
}

/** Where equipment is, what supplies it, and the other alarms of its floor. */
export function FaultLocationPanel({
  equipment,
  location,
  onRefresh,
}: Props & { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { building, otherAlarms } = location;
  const { upstreamEquipment } = equipment;
  const refetch = (): Promise<unknown> =>
    Promise.all([onRefresh(), building.refetch(), otherAlarms.refetch()]);

  const header = (
    <Column gap="lg">
      <AddressCard equipment={equipment} location={location} />
      {upstreamEquipment && (
        <Column gap="sm">
          <SectionHeader title={t('location.suppliedBy')} />
          <ListCard>
            <ListRow
              leading={<IconTile icon={SYSTEM_ICONS[upstreamEquipment.systemType]} />}
              title={upstreamEquipment.name}
              subtitle={formatLocation(upstreamEquipment)}
              onPress={() =>
                navigation.dispatch(
                  StackActions.push('FaultLocation', { equipmentId: upstreamEquipment.id }),
                )
              }
            />
          </ListCard>
        </Column>
      )}
      {otherAlarms.data?.length !== 0 && (
        <View style={styles.listTitle}>
          <SectionHeader title={t('location.otherAlarms')} />
        </View>
      )}
    </Column>
  );

  return (
    <PagedList
      list={{ ...otherAlarms, refetch }}
      header={header}
      getKey={({ id }) => id}
      renderItem={(alarm) => (
        <AlarmRow
          alarm={alarm}
          context={joinDetails(alarm.equipment.name, alarm.equipment.room)}
          onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
        />
      )}
      empty={{ icon: TONE_ICONS.normal, tone: 'normal', title: t('location.noOtherAlarms') }}
    />
  );
}

function AddressCard({ equipment, location: { building, plan, pin } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useProfile();
  const { id: equipmentId, status, floor, room } = equipment;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={SYSTEM_ICONS[equipment.systemType]} />}
        title={equipment.name}
        subtitle={joinDetails(equipment.code, t(`equipment.systems.${equipment.systemType}`))}
        tags={
          <>
            {status && <StatusBadge status={status} isMonitored={equipment.isMonitored} />}
            {(equipment.isPending || plan?.isPending) && <PendingBadge />}
          </>
        }
        onPress={() => navigation.navigate('EquipmentDetail', { equipmentId })}
      />
      <Column style={styles.address}>
        <Row gap="xl" rowGap="sm" align="flex-start" wrap>
          <AddressPart label={t('location.building')} value={equipment.buildingName} />
          <AddressPart label={t('location.floor')} value={formatFloor(floor)} />
          {room !== '' && <AddressPart label={t('location.room')} value={room} />}
        </Row>
        {building.data && !(plan && pin) && (
          <Notice message={t(plan ? 'location.notPlaced' : 'location.noPlan')} />
        )}
        {isAdmin && building.data && !plan && (
          <AddPlanButton building={building.data} floor={floor} />
        )}
        {isAdmin && plan && !pin && (
          <Button
            icon="location-outline"
            label={t('location.position.place')}
            onPress={() => navigation.navigate('PlanPosition', { equipmentId })}
          />
        )}
      </Column>
    </ListCard>
  );
}

function AddressPart({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.addressPart}>
      <Text variant="detail">{label}</Text>
      <Text variant="subheading">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  listTitle: { paddingBottom: spacing.sm },
  address: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  addressPart: { maxWidth: '100%' },
});
