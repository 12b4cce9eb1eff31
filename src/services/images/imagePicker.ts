import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { AppError } from '../../utils/errors';

export type ImageSource = 'camera' | 'library';

export interface ImageLimits {
  maxEdgePixels: number;
  maxBytes: number;
  /** Encodes as WebP instead of JPEG, in which transparent areas turn black. */
  keepsTransparency?: boolean;
}

export const PHOTO_LIMITS: ImageLimits = { maxEdgePixels: 1600, maxBytes: 500_000 };

const ENCODING_QUALITY = 0.7;
const SCALE_STEPS = [1, 0.75, 0.5, 0.3];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const IOS_PICKER_DISMISSAL_MS = 700;

/** Returns a data URI within `limits`, or null if the user cancels. */
export async function pickImage(source: ImageSource, limits: ImageLimits): Promise<string | null> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  // iOS reports the result while the picker is still closing, and ignores the dismissal of a dialog
  // beneath it until that animation has ended.
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
  return asset ? downscaleImage(asset, limits) : null;
}

/** Returns the picture that was taken while Android had ended the app to free memory, if any. */
export async function recoverInterruptedImage(limits: ImageLimits): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? downscaleImage(asset, limits) : null;
}

// A decoded photo takes tens of megabytes, so no native object is left to the garbage collector.
async function downscaleImage(
  asset: ImagePicker.ImagePickerAsset,
  limits: ImageLimits,
): Promise<string> {
  // The picker's width and height can be 0, or ignore the orientation; those of a render do not.
  const original = await renderImage(ImageManipulator.manipulate(asset.uri));
  const format = limits.keepsTransparency ? SaveFormat.WEBP : SaveFormat.JPEG;
  try {
    const maxScale = Math.min(1, limits.maxEdgePixels / Math.max(original.width, original.height));
    for (const step of SCALE_STEPS) {
      const width = Math.max(1, Math.round(original.width * maxScale * step));
      const base64 = await encodeImage(original, width, format);
      if (base64 && base64.length * BYTES_PER_BASE64_CHARACTER <= limits.maxBytes) {
        return `data:image/${format};base64,${base64}`;
      }
    }
    throw new AppError('image_too_large');
  } finally {
    original.release();
  }
}

async function encodeImage(
  original: ImageRef,
  width: number,
  format: SaveFormat,
): Promise<string | undefined> {
  const image = await renderImage(ImageManipulator.manipulate(original).resize({ width }));
  const options = { format, compress: ENCODING_QUALITY, base64: true };
  return (await image.saveAsync(options).finally(() => image.release())).base64;
}

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}
