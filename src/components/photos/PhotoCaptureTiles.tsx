import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CameraDeniedNotice } from './CameraDeniedNotice';
import { useAsyncHandler } from '../../hooks/common/useAsyncHandler';
import { usePhotoCapture, type PhotoTarget } from '../../hooks/images/usePhotoCapture';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

/** The tiles that end a `PhotoGrid`: one for the camera and one for the library. */
export function PhotoCaptureTiles({ target }: { target: PhotoTarget }): ReactNode {
  const { t } = useTranslation();
  const { capturePhoto, isCameraDenied } = usePhotoCapture(target);
  return (
    <>
      <CaptureTile
        icon="camera-outline"
        label={t('photos.add')}
        onPress={() => capturePhoto('camera')}
      />
      <CaptureTile
        icon="images-outline"
        label={t('photos.choose')}
        onPress={() => capturePhoto('library')}
      />
      {isCameraDenied && (
        <View style={styles.notice}>
          <CameraDeniedNotice />
        </View>
      )}
    </>
  );
}

interface CaptureTileProps {
  icon: IconName;
  label: string;
  onPress: () => Promise<void>;
}

function CaptureTile({ icon, label, onPress }: CaptureTileProps): ReactNode {
  const [handlePress, isBusy] = useAsyncHandler(onPress);
  return (
    <Touchable aria-busy={isBusy} onPress={handlePress} style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator color={colors.link} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={colors.link} />
      )}
      <Text variant="caption" color={colors.link} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.offline.indicator,
  },
  notice: { width: '100%' },
});
