import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/common/useLayout';
import { useRoundActions } from '../../hooks/inspections/useRoundActions';
import { useRoundEditor } from '../../hooks/inspections/useRoundEditor';
import type { RoundDetail } from '../../types/api';
import type { RoundEntries, StopProgress } from '../../utils/roundAnswers';
import { listStopCandidates, selectScanMatches } from '../../utils/scan';
import { ScanDialog } from '../scan/ScanDialog';
import { Button, Row } from '../ui';

interface Props {
  round: RoundDetail;
  entries: RoundEntries;
  progress: readonly StopProgress[];
}

export function RunnerButtons({ round, entries, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { openStop, recordScan } = useRoundEditor(round.id);
  const { submitRound } = useRoundActions(round);
  const [isScanning, setIsScanning] = useState(false);
  const { stopIndex } = entries;
  const nextStop = progress.find(({ index, isComplete }) => index > stopIndex && !isComplete);

  return (
    <Row gap={isTablet ? 'md' : 'sm'}>
      <Button
        variant="secondary"
        icon="arrow-back"
        isIconOnly={!isTablet}
        label={t('inspections.runner.previous')}
        isDisabled={stopIndex === 0}
        onPress={() => openStop(stopIndex - 1)}
      />
      <Button
        variant="secondary"
        icon="qr-code-outline"
        isIconOnly={!isTablet}
        label={t('scan.title')}
        onPress={() => setIsScanning(true)}
      />
      {stopIndex < round.stops.length ? (
        <Button
          label={
            nextStop
              ? t('inspections.runner.next', { name: nextStop.stop.equipment.name })
              : t('inspections.runner.review')
          }
          onPress={() => openStop(nextStop?.index ?? round.stops.length)}
          grow
        />
      ) : (
        <Button
          icon="checkmark"
          label={t('inspections.actions.submit')}
          isDisabled={progress.some(({ isComplete }) => !isComplete)}
          onPress={() => submitRound(entries)}
          grow
        />
      )}
      {isScanning && (
        <ScanDialog
          findMatches={(target) => selectScanMatches(listStopCandidates(round), target)}
          noMatchMessage={t('scan.notOnRoute')}
          onMatch={(id) =>
            recordScan(
              id,
              round.stops.findIndex(({ equipmentId }) => equipmentId === id),
            )
          }
          onClose={() => setIsScanning(false)}
        />
      )}
    </Row>
  );
}
