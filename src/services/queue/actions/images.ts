import type { ImageRead } from '../../../types/api';
import { AppError } from '../../../utils/errors';
import { uploadImage } from '../../api';
import type { ActionDefinition } from '../actionDefinition';

// The timeout covers the whole transfer, which is slow on a weak signal.
const UPLOAD_TIMEOUT_MS = 120_000;

const uploadImageAction: ActionDefinition<{ id: string; projectId: string }, ImageRead> = {
  labelKey: 'photos.upload',
  async send(query, request, { images, services }) {
    const dataUri = await images.getItem(query.id);
    if (!dataUri) throw new AppError('invalid_image', 422);
    const file = await services.createUploadPart(dataUri);
    const formData = new FormData();
    formData.append('file', file);
    // The generated serializer would turn React Native's file descriptor into a JSON string.
    const { data } = await uploadImage({
      ...request,
      query,
      body: { file },
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return data;
  },
  release: ({ id }, { images }) => images.removeItem(id),
};

export const imageActions = { uploadImage: uploadImageAction };
