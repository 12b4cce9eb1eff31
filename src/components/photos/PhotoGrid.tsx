import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoCaptureTiles } from './PhotoCaptureTiles';
import { PhotoViewer } from './PhotoViewer';
import { StoredImage } from './StoredImage';
import type { PhotoTarget } from '../../hooks/images/usePhotoCapture';
import { colors, radius, sizes } from '../../theme';
import { Icon, Row, Touchable } from '../ui';

interface Props {
  imageIds: readonly string[];
  /** Lets the user add photos. */
  target?: PhotoTarget;
  /** Lets the user remove a photo in the viewer. */
  onRemove?: (imageId: string) => unknown;
}

/** Thumbnails that open a full-screen viewer. */
export function PhotoGrid({ imageIds, target, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <Row gap="sm" align="stretch" wrap>
      {imageIds.map((imageId, index) => (
        <Touchable
          key={imageId}
          aria-label={t('photos.photoNumber', { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
          style={styles.thumbnail}
        >
          <Icon name="image" size={26} color={colors.surface} />
          <StoredImage imageId={imageId} size="thumbnail" style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      {target && <PhotoCaptureTiles target={target} />}
      {viewedIndex !== null && (
        <PhotoViewer
          imageIds={imageIds}
          index={viewedIndex}
          onChangeIndex={setViewedIndex}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.borderStrong,
  },
});
