import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuildings } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import { useEmailLabels } from '../../hooks/setup/useEmailLabels';
import { listFloors } from '../../utils/buildings';
import { formatFloor } from '../../utils/text';
import { yup } from '../../utils/validation';
import { FormDialog, SelectField } from '../forms';
import { IconTile, ListRow, Text } from '../ui';

const schema = yup.object({
  buildingId: yup.string().nullable().defined(),
  floor: yup.number().nullable().defined(),
});

interface Props {
  projectId: string;
  /** Narrows the labels to one item of equipment. */
  equipmentId?: string;
  /** The name of the project, or of that equipment. */
  subject: string;
}

export function EmailLabelsRow({ projectId, equipmentId, subject }: Props): ReactNode {
  const { t } = useTranslation();
  const { email } = useProfile();
  const emailLabels = useEmailLabels();
  const [isOpen, setIsOpen] = useState(false);
  const scope = equipmentId ? 'equipment' : 'project';
  const equipmentIds = equipmentId ? [equipmentId] : null;

  return (
    <>
      <ListRow
        leading={<IconTile icon="qr-code" />}
        title={t(`setup.labels.${scope}.title`)}
        subtitle={t('setup.labels.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormDialog
          title={t(`setup.labels.${scope}.title`)}
          submitLabel={t(`setup.labels.${scope}.submit`)}
          initialValues={{ buildingId: null, floor: null }}
          schema={schema}
          onSubmit={(location) => emailLabels({ projectId, equipmentIds, ...location }, subject)}
          onClose={() => setIsOpen(false)}
        >
          <Text>{t('setup.labels.message', { email })}</Text>
          {scope === 'project' && <LocationFields projectId={projectId} />}
        </FormDialog>
      )}
    </>
  );
}

/** Narrows the labels to a building or one of its floors, because an email holds only so many. */
function LocationFields({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<yup.InferType<typeof schema>>();
  const buildings = useBuildings(projectId).data ?? [];
  const building =
    buildings.length === 1 ? buildings[0] : buildings.find(({ id }) => id === values.buildingId);

  return (
    <>
      {buildings.length > 1 && (
        <SelectField
          name="buildingId"
          label={t('equipment.filters.building')}
          options={[
            { value: null, label: t('equipment.filters.allBuildings') },
            ...buildings.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(buildingId) => void setValues({ buildingId, floor: null })}
        />
      )}
      {building && (
        <SelectField
          name="floor"
          label={t('equipment.filters.floor')}
          options={[
            { value: null, label: t('equipment.filters.allFloors') },
            ...listFloors(building).map((value) => ({ value, label: formatFloor(value) })),
          ]}
        />
      )}
    </>
  );
}
