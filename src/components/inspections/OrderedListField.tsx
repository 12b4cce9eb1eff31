import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { spacing, tones } from '../../theme';
import { moveElement } from '../../utils/templateForm';
import { useFormField } from '../forms';
import {
  Button,
  Column,
  ListCard,
  ListRow,
  Row,
  Text,
  type ButtonProps,
  type ListRowProps,
} from '../ui';

interface Props<Element> {
  name: string;
  title: string;
  emptyText: string;
  addAction: ButtonProps;
  getRow: (element: Element, index: number) => ListRowProps;
}

/** A list in a form, whose elements are moved and removed with buttons, which work with gloves. */
export function OrderedListField<Element extends { id: string }>({
  name,
  title,
  emptyText,
  addAction,
  getRow,
}: Props<Element>): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { value: elements, error, setValue } = useFormField<Element[]>(name);

  return (
    <Column gap="sm">
      <ListCard
        title={title}
        action={{ icon: 'add', ...addAction }}
        emptyText={emptyText}
        style={error !== undefined && styles.invalid}
      >
        {elements.map((element, index) => {
          const row = getRow(element, index);
          return (
            <Row key={element.id} gap="none" style={styles.row}>
              <Column grow>
                <ListRow {...row} leading={isTablet && row.leading} trailing={false} />
              </Column>
              <Button
                variant="link"
                icon="arrow-up"
                isIconOnly
                label={t('inspections.templates.moveUp', { name: row.title })}
                isDisabled={index === 0}
                onPress={() => setValue(moveElement(elements, index, index - 1))}
              />
              <Button
                variant="link"
                icon="arrow-down"
                isIconOnly
                label={t('inspections.templates.moveDown', { name: row.title })}
                isDisabled={index === elements.length - 1}
                onPress={() => setValue(moveElement(elements, index, index + 1))}
              />
              <Button
                variant="link"
                icon="close"
                isIconOnly
                label={t('inspections.templates.remove', { name: row.title })}
                onPress={() => setValue(elements.filter((other) => other !== element))}
              />
            </Row>
          );
        })}
      </ListCard>
      {error !== undefined && (
        <Text variant="detail" role="alert" color={tones.alarm.foreground}>
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  invalid: { borderColor: tones.alarm.indicator },
});
