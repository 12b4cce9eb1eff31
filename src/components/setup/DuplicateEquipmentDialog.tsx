import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEquipmentActions } from '../../hooks/setup/useEquipmentActions';
import type { EquipmentRead } from '../../types/api';
import { equipmentSchema, incrementLastNumber } from '../../utils/setupForms';
import { FormDialog, TextField } from '../forms';
import { Text } from '../ui';

const schema = equipmentSchema.pick(['name', 'code']);

interface Props {
  source: EquipmentRead;
  onClose: () => void;
}

export function DuplicateEquipmentDialog({ source, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateEquipment } = useEquipmentActions();

  return (
    <FormDialog
      title={t('setup.equipment.duplicate')}
      submitLabel={t('setup.equipment.createCopy')}
      initialValues={{
        name: incrementLastNumber(source.name),
        code: incrementLastNumber(source.code),
      }}
      schema={schema}
      onSubmit={async (values) => {
        const equipmentId = await duplicateEquipment(source, values);
        if (equipmentId) navigation.navigate('EquipmentSetup', { equipmentId });
      }}
      onClose={onClose}
    >
      <Text>{t('setup.equipment.duplicateMessage', { name: source.name })}</Text>
      <TextField name="name" label={t('setup.equipment.name')} />
      <TextField
        name="code"
        label={t('setup.equipment.code')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
