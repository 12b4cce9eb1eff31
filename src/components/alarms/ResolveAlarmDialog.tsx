import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listTargetAlarms,
  useAlarmActions,
  type AlarmTarget,
} from '../../hooks/alarms/useAlarmActions';
import { i18n } from '../../i18n';
import { isRecovered } from '../../utils/alarms';
import { longTextRule, yup } from '../../utils/validation';
import { FormDialog, NoteField } from '../forms';
import { Notice } from '../ui';

const schema = yup.object({
  note: longTextRule.required(() => i18n.t('alarms.resolveForm.noteRequired')),
});

interface Props {
  target: AlarmTarget;
  onResolved?: () => void;
  onClose: () => void;
}

export function ResolveAlarmDialog({ target, onResolved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { resolveAlarms } = useAlarmActions();
  const alarms = listTargetAlarms(target);
  const faultCount = alarms.filter((alarm) => !isRecovered(alarm)).length;

  return (
    <FormDialog
      title={t('alarms.resolveForm.title', { count: alarms.length })}
      submitLabel={t('alarms.resolve')}
      initialValues={{ note: '' }}
      schema={schema}
      onSubmit={async ({ note }) => {
        await resolveAlarms(target, note);
        onResolved?.();
      }}
      onClose={onClose}
    >
      {faultCount > 0 && (
        <Notice
          tone="warning"
          message={
            alarms.length === 1
              ? t('alarms.resolveForm.stillFaulty')
              : t('alarms.resolveForm.someStillFaulty', { count: faultCount })
          }
        />
      )}
      <NoteField
        name="note"
        label={t('alarms.resolveForm.note')}
        placeholder={t('alarms.resolveForm.placeholder')}
        presets={Object.values(t('alarms.resolveForm.presets', { returnObjects: true }))}
      />
    </FormDialog>
  );
}
