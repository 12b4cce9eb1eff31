import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from './RecordRow';
import { useCollapsedList } from '../../hooks/energy/useCollapsedList';
import { useCorrectionActions, useCorrections } from '../../hooks/energy/useCorrections';
import type { EnergySelection, MeterReference } from '../../hooks/energy/useEnergySelection';
import { colors } from '../../theme';
import type { LocalCorrection } from '../../utils/energyActions';
import { ENERGY_UNITS, formatExactConsumption } from '../../utils/energyFormats';
import { formatPeriodName, getPeriod } from '../../utils/energyPeriods';
import { getErrorText } from '../../utils/errors';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { PendingBadge } from '../queue/PendingBadge';
import { Badge, Button, ConfirmDialog, ListCard, Text } from '../ui';

interface Props {
  selection: EnergySelection;
  /** The meters whose corrections are listed. */
  meters: readonly MeterReference[];
  onAdd: () => void;
}

export function CorrectionsCard({ selection, meters, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useCorrections(selection);
  const { visibleItems, toggle } = useCollapsedList(
    (data ?? []).flatMap((correction) => {
      const meter = meters.find(({ pointId }) => pointId === correction.pointId);
      return meter ? [{ correction, meterName: meter.name }] : [];
    }),
  );
  const placeholder = error ? getErrorText(error) : t('common.loading');

  return (
    <ListCard
      title={t('energy.corrections.title')}
      action={{ label: t('energy.corrections.add'), onPress: onAdd }}
      emptyText={data ? t('energy.corrections.empty') : placeholder}
    >
      {visibleItems.map((item) => (
        <CorrectionRow key={item.correction.id} selection={selection} {...item} />
      ))}
      {toggle && <Button variant="link" {...toggle} />}
    </ListCard>
  );
}

interface RowProps {
  selection: EnergySelection;
  correction: LocalCorrection;
  meterName: string;
}

function CorrectionRow({ selection: { type, clock }, correction, meterName }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { revertCorrection } = useCorrectionActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { originalConsumption, consumption, author, createdAt, revertedBy, revertedAt } =
    correction;
  const title = joinDetails(formatPeriodName(getPeriod('day', correction.day)), meterName);
  // A queued correction does not have the measured value yet.
  const values =
    originalConsumption === undefined ? [consumption] : [originalConsumption, consumption];

  function renderStatus(): ReactNode {
    if (revertedAt) return <Badge tone="offline" label={t('energy.corrections.reverted')} />;
    if (correction.isPending) return <PendingBadge />;
    return (
      <Button
        variant="link"
        label={t('energy.corrections.revert')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  return (
    <RecordRow
      icon="pencil"
      tone={revertedAt ? 'offline' : 'info'}
      title={title}
      trailing={renderStatus()}
    >
      <Text variant="detailStrong">
        {values.map((value) => formatExactConsumption(value, ENERGY_UNITS[type])).join(' → ')}
      </Text>
      <Text variant="detail" color={colors.text}>
        {correction.reason}
      </Text>
      {author && (
        <Text variant="detail">
          {joinDetails(author.name, formatDateTime(createdAt, clock.timeZone))}
        </Text>
      )}
      {revertedBy && (
        <Text variant="detail">
          {joinDetails(
            t('energy.corrections.revertedBy', { name: revertedBy.name }),
            formatDateTime(revertedAt, clock.timeZone),
          )}
        </Text>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('energy.corrections.revertTitle', { name: title })}
          message={t('energy.corrections.revertMessage')}
          confirmLabel={t('energy.corrections.revert')}
          isDestructive
          onConfirm={() => revertCorrection(correction, meterName)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RecordRow>
  );
}
