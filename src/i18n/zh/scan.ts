import type * as en from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en.scan> = {
  title: '扫描标签',
  hint: '请将摄像头对准设备二维码',
  typeCode: '或输入设备编号',
  codePlaceholder: '例如 CH-01',
  find: '查找',
  foreignCode: '这不是机房管家的设备标签。',
  unknownCode: '您的项目中没有此编号的设备。',
  ambiguousCode: '有多台设备使用此编号，请选择其中一台。',
  notCached: '此设备尚未保存到本机，请联网后重试。',
  notOnRoute: '本次巡检路线中没有此编号的设备。',
};
