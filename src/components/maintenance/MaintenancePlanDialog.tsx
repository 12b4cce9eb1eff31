import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMaintenancePlanActions } from '../../hooks/maintenance/useMaintenancePlans';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useAssignees } from '../../hooks/staff/useAssignees';
import { IntervalUnit, type EquipmentRead } from '../../types/api';
import { planSchema, type LocalPlan } from '../../utils/maintenancePlans';
import { formatDecimalInput } from '../../utils/numbers';
import { getServerTime } from '../../utils/serverClock';
import { getLocalDate } from '../../utils/time';
import { DateField, FormDialog, NumberField, SelectField } from '../forms';
import { DestructiveButton, Row } from '../ui';
import { DescriptionFields, PriorityField } from '../workOrders/WorkOrderFields';

interface Props {
  equipment: EquipmentRead;
  /** The plan to edit. Without one, the dialog creates a plan. */
  plan: LocalPlan | undefined;
  onClose: () => void;
}

export function MaintenancePlanDialog({ equipment, plan, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(equipment.projectId);
  const { createPlan, updatePlan, deletePlan } = useMaintenancePlanActions();
  const [today] = useState(() => getLocalDate(getServerTime(), timeZone));

  return (
    <FormDialog
      title={t(plan ? 'maintenance.plans.editTitle' : 'maintenance.plans.createTitle')}
      initialValues={{
        title: plan?.title ?? '',
        description: plan?.description ?? '',
        intervalCount: formatDecimalInput(plan?.intervalCount ?? 1),
        intervalUnit: plan?.intervalUnit ?? 'month',
        firstDate: plan?.firstDate ?? today,
        dueAfterDays: formatDecimalInput(plan?.dueAfterDays ?? 0),
        priority: plan?.priority ?? 'normal',
        assigneeId: plan?.assigneeId ?? null,
      }}
      schema={planSchema}
      submitLabel={t('common.save')}
      onSubmit={(values) => (plan ? updatePlan(plan, values) : createPlan(equipment.id, values))}
      onClose={onClose}
    >
      <PlanFields equipment={equipment} plan={plan} />
      {plan && (
        <DestructiveButton
          label={t('maintenance.plans.delete')}
          title={t('maintenance.plans.deleteTitle', { title: plan.title })}
          message={t('maintenance.plans.deleteMessage')}
          onConfirm={() => deletePlan(plan).then(onClose)}
        />
      )}
    </FormDialog>
  );
}

function PlanFields({ equipment: { projectId }, plan }: Omit<Props, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(projectId);
  const assignees = useAssignees(projectId).data ?? (plan?.assignee ? [plan.assignee] : []);

  return (
    <>
      <DescriptionFields />
      <Row align="flex-start">
        <NumberField
          name="intervalCount"
          label={t('maintenance.plans.form.intervalCount')}
          keyboardType="number-pad"
          grow
        />
        <View style={styles.narrowField}>
          <SelectField
            name="intervalUnit"
            label={t('maintenance.plans.form.intervalUnit')}
            options={Object.values(IntervalUnit).map((value) => ({
              value,
              label: t(`maintenance.plans.form.units.${value}`),
            }))}
          />
        </View>
      </Row>
      <Row align="flex-start">
        <DateField
          name="firstDate"
          label={t('maintenance.plans.form.firstDate')}
          timeZone={timeZone}
          grow
        />
        <View style={styles.narrowField}>
          <NumberField
            name="dueAfterDays"
            label={t('maintenance.plans.form.dueAfterDays')}
            hint={t('maintenance.plans.form.dueAfterDaysHint')}
            unit={t('maintenance.plans.form.units.day')}
            keyboardType="number-pad"
          />
        </View>
      </Row>
      <Row align="flex-start">
        <SelectField
          name="assigneeId"
          label={t('workOrders.assignee')}
          options={[
            { value: null, label: t('common.unassigned') },
            ...assignees.map(({ userId, name }) => ({ value: userId, label: name })),
          ]}
          grow
        />
        <View style={styles.narrowField}>
          <PriorityField />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  narrowField: { width: '40%' },
});
