import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ENERGY_ICONS } from './energyIcons';
import { RateDialog } from './RateDialog';
import { useEnergySettingsActions } from '../../hooks/energy/useEnergySettings';
import { useProjectClock } from '../../hooks/energy/useProjectClock';
import { EnergyType, type RateKind } from '../../types/api';
import type { LocalRate } from '../../utils/energyActions';
import { formatRate, isCurrentRate } from '../../utils/energySettings';
import { joinDetails } from '../../utils/text';
import { parseLocalDate } from '../../utils/time';
import { PendingBadge } from '../queue/PendingBadge';
import { Badge, Button, ConfirmDialog, IconTile, ListCard, ListRow } from '../ui';

interface Props {
  projectId: string;
  kind: RateKind;
  /** Latest start first. */
  projectRates: readonly LocalRate[];
}

export function RatesCard({ projectId, kind, projectRates }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = useProjectClock(projectId);
  const { deleteRate } = useEnergySettingsActions(projectId);
  const [isAdding, setIsAdding] = useState(false);
  const [rateToDelete, setRateToDelete] = useState<LocalRate>();
  const rates = projectRates.filter((rate) => rate.kind === kind);
  const ratesByType = Object.values(EnergyType).flatMap((type) =>
    rates.filter((rate) => rate.type === type),
  );

  function describeRate({ type, startsOn }: LocalRate): string {
    const date = parseLocalDate(startsOn).format(t('common.time.dateFormat'));
    return joinDetails(t(`energy.types.${type}`), t('energy.rates.from', { date }));
  }

  return (
    <>
      <ListCard
        title={t(`energy.rates.${kind}.title`)}
        action={{
          icon: 'add',
          label: t(`energy.rates.${kind}.add`),
          onPress: () => setIsAdding(true),
        }}
        emptyText={t(`energy.rates.${kind}.empty`)}
      >
        {ratesByType.map((rate) => (
          <ListRow
            key={rate.id}
            leading={
              <IconTile
                icon={ENERGY_ICONS[rate.type]}
                tone={isCurrentRate(rate, rates, today) ? 'info' : 'offline'}
              />
            }
            title={formatRate(rate)}
            subtitle={describeRate(rate)}
            tags={
              isCurrentRate(rate, rates, today) && (
                <Badge tone="normal" label={t('energy.rates.current')} />
              )
            }
            trailing={
              rate.isPending ? (
                <PendingBadge />
              ) : (
                <Button
                  variant="link"
                  icon="trash-outline"
                  isIconOnly
                  label={`${t('common.delete')} ${formatRate(rate)}`}
                  onPress={() => setRateToDelete(rate)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {isAdding && (
        <RateDialog
          projectId={projectId}
          kind={kind}
          rates={rates}
          onClose={() => setIsAdding(false)}
        />
      )}
      {rateToDelete && (
        <ConfirmDialog
          title={t('energy.rates.deleteTitle', { rate: formatRate(rateToDelete) })}
          message={t('energy.rates.deleteMessage', { description: describeRate(rateToDelete) })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteRate(rateToDelete)}
          onClose={() => setRateToDelete(undefined)}
        />
      )}
    </>
  );
}
