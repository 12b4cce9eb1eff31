import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useAccount, useSession } from '../../context/AccountContext';
import { getRemoteImageSource } from '../../services/images/imageStore';
import type { ImageSize } from '../../types/api';

/** Returns the copy on the device while there is one, and the server's otherwise. */
export function useImageSource(imageId: string, size: ImageSize): ImageSource | null {
  const { images } = useAccount();
  const session = useSession();
  const [localCopy, setLocalCopy] = useState<{ imageId: string; dataUri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void images
      .getItem(imageId)
      .catch(() => null)
      .then((dataUri) => isCurrent && setLocalCopy({ imageId, dataUri }));
    return () => {
      isCurrent = false;
    };
  }, [images, imageId]);

  return useMemo(() => {
    if (localCopy?.imageId !== imageId) return null;
    return localCopy.dataUri
      ? { uri: localCopy.dataUri }
      : getRemoteImageSource(session, imageId, size);
  }, [localCopy, session, imageId, size]);
}
