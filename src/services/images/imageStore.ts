import { randomUUID } from 'expo-crypto';
import type { ImageSource } from 'expo-image';

import type { Session } from '../../stores/sessionStore';
import type { ImageSize } from '../../types/api';
import type { Account } from '../account/account';

export interface ImageOwner {
  projectId: string;
  /** Names the upload in the queue's list. */
  subject: string;
}

/** Stores `dataUri` on the device, queues its upload, and returns the id of the new image. */
export async function addImage(
  account: Account,
  dataUri: string,
  { projectId, subject }: ImageOwner,
): Promise<string> {
  const id = randomUUID();
  await account.images.setItem(id, dataUri);
  await account.queue.enqueue({
    kind: 'uploadImage',
    payload: { id, projectId },
    subject,
    recordIds: [id],
  });
  return id;
}

export function getRemoteImageSource(
  { serverUrl, token }: Session,
  imageId: string,
  size: ImageSize,
): ImageSource {
  const uri = `${serverUrl}/images/${imageId}?size=${size}`;
  // The explicit key keeps the cached file valid when the token is renewed.
  return { uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } };
}
