import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import type { EquipmentReference } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Field, useFormField } from '../forms';
import { EquipmentPickerDialog } from '../pickers/EquipmentPickerDialog';
import { Button, InputFrame, Text, Touchable } from '../ui';

const FIELD_NAME = 'upstreamEquipmentId';

interface Props {
  projectId: string;
  initialUpstream: EquipmentReference | null;
}

export function UpstreamField({ projectId, initialUpstream }: Props): ReactNode {
  const { t } = useTranslation();
  const { error, setValue } = useFormField<string | null>(FIELD_NAME);
  const [upstream, setUpstream] = useState(initialUpstream);
  const [isPicking, setIsPicking] = useState(false);
  const label = t('setup.equipment.upstream');

  function selectUpstream(equipment: EquipmentReference | null): void {
    setUpstream(equipment);
    setValue(equipment?.id ?? null);
  }

  const clearButton = (
    <Button
      variant="link"
      icon="close"
      isIconOnly
      label={t('common.clear')}
      onPress={() => selectUpstream(null)}
    />
  );
  return (
    <Field name={FIELD_NAME} label={label} hint={t('setup.equipment.upstreamHint')} isOptional>
      <InputFrame
        icon="git-merge-outline"
        tone={error ? 'alarm' : undefined}
        accessory={upstream && clearButton}
      >
        <Touchable
          aria-label={joinDetails(label, upstream?.name)}
          onPress={() => setIsPicking(true)}
          style={styles.value}
        >
          <Text color={upstream ? colors.text : colors.textSecondary} numberOfLines={1}>
            {upstream ? joinDetails(upstream.name, upstream.code) : t('common.choose')}
          </Text>
        </Touchable>
      </InputFrame>
      {isPicking && (
        <EquipmentPickerDialog
          projectId={projectId}
          onSelect={selectUpstream}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center' },
});
