import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { useImageSource } from '../../hooks/images/useImageSource';
import { useIsOffline } from '../../stores/connectionStore';
import type { ImageSize } from '../../types/api';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  imageId: string;
  size: ImageSize;
  /** Leave it out where the control around the image has the label. */
  label?: string;
}

/** An uploaded image, or one that waits for its upload. */
export function StoredImage({ imageId, size, label = '', ...props }: Props): ReactNode {
  const source = useImageSource(imageId, size);
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Image
      // A new key loads the image again once the connection is back.
      key={hasFailed && isOffline ? 'failed' : 'loadable'}
      {...props}
      source={source}
      recyclingKey={imageId}
      accessibilityLabel={label}
      onError={() => setHasFailed(true)}
    />
  );
}
