import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionTarget } from './CorrectionDialog';
import { useCollapsedList } from '../../hooks/energy/useCollapsedList';
import type { EnergySelection } from '../../hooks/energy/useEnergySelection';
import type { EnergyBucket } from '../../types/api';
import {
  formatFlagSource,
  listFlaggedPeriods,
  type FlaggedPeriod,
} from '../../utils/energyBuckets';
import { formatPeriodName } from '../../utils/energyPeriods';
import { joinDetails } from '../../utils/text';
import { Badge, Button, ListCard, Text } from '../ui';
import { RecordRow } from './RecordRow';

interface Props {
  selection: EnergySelection;
  buckets: readonly EnergyBucket[];
  onCorrect: (target: CorrectionTarget) => void;
}

export function FlagsCard({ selection, buckets, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, toggle } = useCollapsedList(
    listFlaggedPeriods(buckets, selection.period.unit),
  );
  if (visibleItems.length === 0) return null;

  function renderAction({ period, pointId, isCorrected }: FlaggedPeriod): ReactNode {
    if (isCorrected) return <Badge tone="info" label={t('energy.chart.corrected')} />;
    if (period.unit === 'month') {
      return (
        <Button
          variant="link"
          label={t('energy.chart.openMonth')}
          onPress={() => selection.selectPeriod(period)}
        />
      );
    }
    if (period.to >= selection.clock.today) return null;
    return (
      <Button
        variant="link"
        label={t('energy.flags.correct')}
        onPress={() => onCorrect({ pointId, day: period.to })}
      />
    );
  }

  return (
    <ListCard title={t('energy.flags.title')} action={toggle}>
      {visibleItems.map((item) => (
        <RecordRow
          key={item.key}
          icon="warning"
          tone={item.isCorrected ? 'offline' : 'warning'}
          title={joinDetails(formatPeriodName(item.period), formatFlagSource(item))}
          trailing={renderAction(item)}
        >
          <Text variant="detail">{t(`energy.flags.explanations.${item.flag}`)}</Text>
        </RecordRow>
      ))}
    </ListCard>
  );
}
