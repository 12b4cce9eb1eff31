import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGatewayActions, useGateways } from '../../hooks/setup/useGateways';
import { nameRule, yup } from '../../utils/validation';
import { FormDialog, TextField } from '../forms';

const schema = yup.object({ name: nameRule });

interface Props {
  projectId: string;
  onClose: () => void;
}

/** Creates a gateway and opens its screen, which shows the key. */
export function CreateGatewayDialog({ projectId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gatewayCount = useGateways(projectId).data?.length ?? 0;
  const { createGateway } = useGatewayActions();

  return (
    <FormDialog
      title={t('setup.gateway.add')}
      submitLabel={t('setup.gateway.createKey')}
      initialValues={{ name: t('setup.gateway.defaultName', { number: gatewayCount + 1 }) }}
      schema={schema}
      onSubmit={async ({ name }) => {
        const gatewayId = await createGateway({ projectId, name });
        navigation.navigate('GatewayDetail', { gatewayId });
      }}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('setup.gateway.name')}
        hint={t('setup.gateway.nameHint')}
        selectTextOnFocus
      />
    </FormDialog>
  );
}
