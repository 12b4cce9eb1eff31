import type * as en from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof en.photos> = {
  add: '添加照片',
  choose: '从相册选择',
  photoNumber: '照片 {{number}}',
  position: '{{number}} / {{total}}',
  previous: '上一张',
  next: '下一张',
  remove: '删除照片',
  removeTitle: '删除照片 {{number}}？',
  removeMessage: '删除后可以重新拍摄。',
  cameraDenied: '需要相机权限',
  upload: '上传照片',
};
