import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckItemDialog } from './CheckItemDialog';
import { OrderedListField } from './OrderedListField';
import type { CheckItem, CheckItemType } from '../../types/api';
import { formatExpectation } from '../../utils/roundText';
import { createCheckItem, MAX_ITEM_COUNT } from '../../utils/templateForm';
import { joinDetails } from '../../utils/text';
import { useFormField } from '../forms';
import { IconTile, type IconName } from '../ui';

const TYPE_ICONS: Record<CheckItemType, IconName> = {
  bool: 'checkmark-circle',
  number: 'speedometer',
  text: 'document-text',
  photo: 'camera',
};

export function CheckItemsField(): ReactNode {
  const { t } = useTranslation();
  const { value: items, setValue } = useFormField<CheckItem[]>('items');
  const [editedItem, setEditedItem] = useState<CheckItem | null>(null);
  const isNew = !items.some(({ id }) => id === editedItem?.id);

  function saveItem(item: CheckItem): void {
    if (isNew) return setValue([...items, item]);
    // With its old id, an item of a new type would show a previous value of the old type.
    const id = item.type === editedItem?.type ? item.id : randomUUID();
    setValue(items.map((other) => (other.id === item.id ? { ...item, id } : other)));
  }

  return (
    <>
      <OrderedListField<CheckItem>
        name="items"
        title={t('inspections.items.title')}
        emptyText={t('inspections.items.empty')}
        addAction={{
          label: t('inspections.items.add'),
          isDisabled: items.length >= MAX_ITEM_COUNT,
          onPress: () => setEditedItem(createCheckItem(randomUUID())),
        }}
        getRow={(item) => ({
          leading: <IconTile icon={TYPE_ICONS[item.type]} />,
          title: item.label,
          subtitle: joinDetails(
            formatExpectation(item) ?? t(`inspections.items.types.${item.type}`),
            !item.required && t('inspections.items.optional'),
          ),
          onPress: () => setEditedItem(item),
        })}
      />
      {editedItem && (
        <CheckItemDialog
          title={t(isNew ? 'inspections.items.add' : 'inspections.items.edit')}
          item={editedItem}
          onSubmit={saveItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
