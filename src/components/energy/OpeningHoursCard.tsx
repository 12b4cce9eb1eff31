import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnergySettingsActions } from '../../hooks/energy/useEnergySettings';
import type { LocalOpeningHours } from '../../utils/energyActions';
import { WEEKDAYS } from '../../utils/energyPeriods';
import { formatMinuteOfDay, formatTimeRange, formatWeekdays } from '../../utils/energySettings';
import { yup } from '../../utils/validation';
import { Field, FormDialog, SelectField, useFormField, type FieldProps } from '../forms';
import { PendingBadge } from '../queue/PendingBadge';
import { Chip, IconTile, ListCard, ListRow, Row } from '../ui';

const STEP_MINUTES = 15;
const TIME_OPTIONS = Array.from({ length: (24 * 60) / STEP_MINUTES + 1 }, (_, index) => ({
  value: index * STEP_MINUTES,
  label: formatMinuteOfDay(index * STEP_MINUTES),
}));

interface Props {
  projectId: string;
  hours: LocalOpeningHours;
}

export function OpeningHoursCard({ projectId, hours }: Props): ReactNode {
  const { t } = useTranslation();
  // A copy, so that a refetch cannot move the edit on to a version that the user has not seen.
  const [editedHours, setEditedHours] = useState<LocalOpeningHours>();
  return (
    <>
      <ListCard
        title={t('energy.hours.title')}
        action={{
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => setEditedHours(hours),
        }}
      >
        <ListRow
          leading={<IconTile icon="time" />}
          title={formatTimeRange(hours)}
          subtitle={formatWeekdays(hours.weekdays)}
          tags={hours.isPending && <PendingBadge />}
        />
      </ListCard>
      {editedHours && (
        <OpeningHoursDialog
          projectId={projectId}
          hours={editedHours}
          onClose={() => setEditedHours(undefined)}
        />
      )}
    </>
  );
}

function OpeningHoursDialog({
  projectId,
  hours: { opensAtMinute, closesAtMinute, weekdays, version },
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { saveOpeningHours } = useEnergySettingsActions(projectId);
  const schema = yup.object({
    opensAtMinute: yup.number().required(),
    closesAtMinute: yup
      .number()
      .required()
      .moreThan(yup.ref('opensAtMinute'), t('errors.invalid_opening_hours')),
    weekdays: yup.array(yup.number().required()).required().min(1, t('energy.hours.daysRequired')),
  });

  return (
    <FormDialog
      title={t('energy.hours.title')}
      submitLabel={t('common.save')}
      initialValues={{ opensAtMinute, closesAtMinute, weekdays }}
      schema={schema}
      onSubmit={(values) => saveOpeningHours({ ...values, version })}
      onClose={onClose}
    >
      <Row align="flex-start">
        <SelectField
          name="opensAtMinute"
          label={t('energy.hours.opens')}
          options={TIME_OPTIONS.slice(0, -1)}
          grow
        />
        <SelectField
          name="closesAtMinute"
          label={t('energy.hours.closes')}
          options={TIME_OPTIONS.slice(1)}
          grow
        />
      </Row>
      <WeekdaysField name="weekdays" label={t('energy.hours.days')} hint={t('energy.hours.hint')} />
    </FormDialog>
  );
}

function WeekdaysField(field: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<number[]>(field.name);
  const toggleWeekday = (toggledDay: number): void =>
    setValue(
      WEEKDAYS.filter((day) => (day === toggledDay ? !value.includes(day) : value.includes(day))),
    );
  return (
    <Field {...field}>
      <Row gap="xs" rowGap="none" wrap>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={t(`energy.weekdays.${weekday}`)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
