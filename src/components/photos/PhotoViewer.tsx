import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoredImage } from './StoredImage';
import { colors, spacing } from '../../theme';
import { Button, ConfirmDialog, Overlay, Row, Text } from '../ui';

interface Props {
  imageIds: readonly string[];
  index: number;
  onChangeIndex: (index: number) => void;
  onRemove?: (imageId: string) => unknown;
  onClose: () => void;
}

export function PhotoViewer({
  imageIds,
  index,
  onChangeIndex,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const imageId = imageIds[index];
  if (imageId === undefined) return null;

  const number = index + 1;
  const label = t('photos.photoNumber', { number });
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Overlay label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.backdrop, safeArea]}>
        <Row justify="space-between" style={styles.controls}>
          <Button
            variant="inverse"
            icon="close"
            isIconOnly
            label={t('common.close')}
            onPress={onClose}
          />
          {onRemove && (
            <Button
              variant="inverse"
              icon="trash-outline"
              isIconOnly
              label={t('photos.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </Row>
        <StoredImage
          imageId={imageId}
          size="full"
          label={label}
          contentFit="contain"
          style={styles.photo}
        />
        <Row gap="xl" justify="center" style={styles.controls}>
          <Button
            variant="inverse"
            icon="chevron-back"
            isIconOnly
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => onChangeIndex(index - 1)}
          />
          <Text variant="bodyStrong" color={colors.textInverse} isTabular>
            {t('photos.position', { number, total: imageIds.length })}
          </Text>
          <Button
            variant="inverse"
            icon="chevron-forward"
            isIconOnly
            label={t('photos.next')}
            isDisabled={number === imageIds.length}
            onPress={() => onChangeIndex(index + 1)}
          />
        </Row>
      </View>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('photos.removeTitle', { number })}
          message={t('photos.removeMessage')}
          confirmLabel={t('photos.remove')}
          isDestructive
          onConfirm={async () => {
            await onRemove?.(imageId);
            onClose();
          }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  controls: { padding: spacing.lg },
  photo: { flex: 1 },
});
