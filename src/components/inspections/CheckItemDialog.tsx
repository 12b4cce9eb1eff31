import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckItemType, type CheckItem } from '../../types/api';
import { checkItemSchema, getCheckItemValues, MAX_UNIT_LENGTH } from '../../utils/templateForm';
import { FormDialog, NumberField, SegmentedField, SwitchField, TextField } from '../forms';
import { Column, Row, Text } from '../ui';

interface Props {
  title: string;
  item: CheckItem;
  onSubmit: (item: CheckItem) => void;
  onClose: () => void;
}

export function CheckItemDialog({ item, ...dialog }: Props): ReactNode {
  const { t } = useTranslation();
  const typeOptions = Object.values(CheckItemType).map((value) => ({
    value,
    label: t(`inspections.items.types.${value}`),
  }));
  const answerOptions = [
    { value: true, label: t('inspections.yes') },
    { value: false, label: t('inspections.no') },
    { value: null, label: t('inspections.items.eitherAnswer') },
  ];

  return (
    <FormDialog
      {...dialog}
      submitLabel={t('common.done')}
      initialValues={getCheckItemValues(item)}
      schema={checkItemSchema}
    >
      {({ values: { type } }) => (
        <>
          <TextField
            name="label"
            label={t('inspections.items.label')}
            placeholder={t(`inspections.items.placeholders.${type}`)}
          />
          <SegmentedField name="type" label={t('inspections.items.type')} options={typeOptions} />
          {type === 'bool' && (
            <SegmentedField
              name="expectedAnswer"
              label={t('inspections.items.expectedAnswer')}
              hint={t('inspections.items.expectedAnswerHint')}
              options={answerOptions}
            />
          )}
          {type === 'number' && (
            <Column gap="sm">
              <Row gap="sm" align="flex-start">
                <NumberField name="min" label={t('inspections.items.min')} isSigned grow />
                <NumberField name="max" label={t('inspections.items.max')} isSigned grow />
                <TextField
                  name="unit"
                  label={t('inspections.items.unit')}
                  maxLength={MAX_UNIT_LENGTH}
                  autoCapitalize="none"
                  autoCorrect={false}
                  grow
                />
              </Row>
              <Text variant="detail">{t('inspections.items.rangeHint')}</Text>
            </Column>
          )}
          <SwitchField
            name="required"
            label={t('inspections.items.required')}
            hint={t('inspections.items.requiredHint')}
          />
        </>
      )}
    </FormDialog>
  );
}
