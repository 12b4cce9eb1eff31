import type * as en from '../en/queue';
import type { Translation } from '../translation';

export const queue: Translation<typeof en.queue> = {
  title: '离线队列',
  toSend: '待发送',
  savedForLater: '已保存，将尽快自动发送。',
  emptyTitle: '全部已发送',
  emptyMessage: '离线时的操作会暂存在这里，联网后自动发送。',
  failed: '发送失败',
  conflict: '冲突',
  blocked: '需先处理之前发送失败的操作。',
  failedCount_other: '{{count}} 项操作未能发送',
  review: '查看',
  discard: '放弃',
  discardTitle: '放弃此操作？',
  discardMessage: '“{{name}}”将从本机删除，不再发送。',
};
