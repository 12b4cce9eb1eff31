import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWindowActions } from '../../hooks/maintenance/useMaintenanceWindows';
import { useTimeZone } from '../../hooks/projects/useProjects';
import type { EquipmentRead } from '../../types/api';
import { createWindowSchema, type WindowValues } from '../../utils/maintenanceWindows';
import { getServerTime } from '../../utils/serverClock';
import { DAY_MS, formatDuration, getLocalDate, HOUR_MS } from '../../utils/time';
import { DateField, Field, FormDialog, NoteField, SegmentedField } from '../forms';
import { ChipGroup, IconTile, ListCard, ListRow, Notice, Row } from '../ui';

const PRESET_DURATION_HOURS = [1, 2, 4, 8, 24];
const DEFAULT_DURATION_HOURS = 2;
const DEFAULT_END_TIME = '18:00';

interface Props {
  equipment: EquipmentRead;
}

export function StartWindowCard({ equipment }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="build" />}
          title={t('maintenance.windows.startTitle')}
          subtitle={t('maintenance.windows.summary')}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListCard>
      {isDialogOpen && (
        <WindowDialog equipment={equipment} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

function WindowDialog({ equipment, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(equipment.projectId);
  const { startWindow } = useWindowActions(equipment);
  const [initialValues] = useState<WindowValues>(() => ({
    isWholeBuilding: false,
    durationHours: DEFAULT_DURATION_HOURS,
    endDate: getLocalDate(getServerTime() + DAY_MS, timeZone),
    endTime: DEFAULT_END_TIME,
    note: '',
  }));
  const targetOptions = [
    { value: false, label: t('maintenance.windows.form.equipment') },
    { value: true, label: t('maintenance.windows.form.building') },
  ];
  const durationOptions = [
    ...PRESET_DURATION_HOURS.map((value) => ({ value, label: formatDuration(value * HOUR_MS) })),
    { value: null, label: t('maintenance.windows.form.customEnd') },
  ];

  return (
    <FormDialog
      title={t('maintenance.windows.startTitle')}
      initialValues={initialValues}
      schema={createWindowSchema(timeZone)}
      submitLabel={t('maintenance.windows.form.start')}
      onSubmit={startWindow}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <Notice message={t('maintenance.windows.form.explanation')} />
          <SegmentedField
            name="isWholeBuilding"
            label={t('maintenance.windows.form.target')}
            hint={values.isWholeBuilding ? equipment.buildingName : equipment.name}
            options={targetOptions}
          />
          <Field name="durationHours" label={t('maintenance.windows.form.duration')}>
            <ChipGroup
              label={t('maintenance.windows.form.duration')}
              options={durationOptions}
              value={values.durationHours}
              onChange={(value) => void setFieldValue('durationHours', value)}
            />
          </Field>
          {values.durationHours === null && (
            <Row align="flex-start">
              <DateField
                name="endDate"
                label={t('maintenance.windows.form.endDate')}
                timeZone={timeZone}
                grow
              />
              <DateField
                name="endTime"
                mode="time"
                label={t('maintenance.windows.form.endTime')}
                timeZone={timeZone}
                grow
              />
            </Row>
          )}
          <NoteField
            name="note"
            label={t('maintenance.windows.form.note')}
            placeholder={t('maintenance.windows.form.notePlaceholder')}
            isOptional
          />
        </>
      )}
    </FormDialog>
  );
}
