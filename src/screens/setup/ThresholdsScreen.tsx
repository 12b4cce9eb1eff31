import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader, FormScreen } from '../../components/forms';
import { LimitFields, TimingFields } from '../../components/setup/ThresholdFields';
import { ThresholdHistoryCard } from '../../components/setup/ThresholdHistoryCard';
import { ThresholdTargetsField } from '../../components/setup/ThresholdTargetsField';
import { useSaveThresholds } from '../../hooks/setup/useSaveThresholds';
import { usePointSnapshot } from '../../hooks/setup/useSnapshots';
import type { RouteProps } from '../../navigation/types';
import type { PointDetail } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { createThresholdSchema, getThresholdFormValues } from '../../utils/thresholdForm';

export function ThresholdsScreen({ route }: RouteProps<'Thresholds'>): ReactNode {
  const { t } = useTranslation();
  const query = usePointSnapshot(route.params.pointId);
  return (
    <FormLoader title={t('equipment.thresholds')} query={query}>
      {(point) => <ThresholdsForm point={point} />}
    </FormLoader>
  );
}

function ThresholdsForm({ point }: { point: PointDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveThresholds = useSaveThresholds(point);

  return (
    <FormScreen
      title={t('equipment.thresholds')}
      subtitle={joinDetails(point.equipment.name, point.equipment.code)}
      submitLabel={t('common.save')}
      initialValues={getThresholdFormValues(point)}
      schema={createThresholdSchema(point.kind)}
      onSubmit={async (values) => {
        await saveThresholds(values);
        navigation.goBack();
      }}
    >
      <LimitFields point={point} />
      <TimingFields point={point} />
      <ThresholdTargetsField point={point} />
      <ThresholdHistoryCard point={point} />
    </FormScreen>
  );
}
