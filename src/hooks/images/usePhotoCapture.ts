import { useEffect, useEffectEvent } from 'react';

import { useCameraAccess } from './useCameraAccess';
import { useAccount } from '../../context/AccountContext';
import {
  PHOTO_LIMITS,
  pickImage,
  recoverInterruptedImage,
  type ImageSource,
} from '../../services/images/imagePicker';
import { addImage, type ImageOwner } from '../../services/images/imageStore';
import { showErrorToast } from '../../stores/toastStore';

// Holds the `captureKey` of the field for which the picker is open.
const OPEN_CAPTURE_DRAFT_KEY = 'openPhotoCapture';

export interface PhotoTarget extends ImageOwner {
  /** Identifies the field across a restart, such as a work order's id. */
  captureKey: string;
  /** Called once the photo is on disk and its upload is queued. */
  onAdd: (imageId: string) => unknown;
}

interface PhotoCapture {
  isCameraDenied: boolean;
  capturePhoto: (source: ImageSource) => Promise<void>;
}

export function usePhotoCapture(target: PhotoTarget): PhotoCapture {
  const account = useAccount();
  const { isDenied: isCameraDenied, requestAccess } = useCameraAccess();

  async function finishCapture(dataUri: string | null): Promise<void> {
    if (dataUri) await target.onAdd(await addImage(account, dataUri, target));
    await account.drafts.removeItem(OPEN_CAPTURE_DRAFT_KEY);
  }

  async function capturePhoto(source: ImageSource): Promise<void> {
    if (source === 'camera' && !(await requestAccess())) return;
    await account.drafts.setItem(OPEN_CAPTURE_DRAFT_KEY, target.captureKey);
    await finishCapture(await pickImage(source, PHOTO_LIMITS));
  }

  const resumeCapture = useEffectEvent(async (captureKey: string) => {
    if ((await account.drafts.getItem(OPEN_CAPTURE_DRAFT_KEY)) === captureKey) {
      await finishCapture(await recoverInterruptedImage(PHOTO_LIMITS));
    }
  });
  useEffect(() => {
    resumeCapture(target.captureKey).catch(showErrorToast);
  }, [target.captureKey]);

  return { isCameraDenied, capturePhoto };
}
