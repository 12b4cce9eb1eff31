import type * as en from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof en.errors> = {
  network: '无法连接服务器，请检查网络后重试。',
  server: '服务器出现问题，请稍后重试。',
  unknown: '操作未成功，请重试。',
  storage: '无法保存到本机，请清理存储空间后重试。',
  conflict: '此内容已被他人修改，已保留对方的修改。',
  validation_failed: '部分内容不符合要求，请检查后重试。',
  not_found: '该内容已被删除，或您已没有权限。',
  forbidden: '您的角色无权执行此操作。',
  rate_limited: '操作过于频繁，请几分钟后再试。',
  stale_version: '您编辑期间此内容已被他人修改。未覆盖任何内容，请重新打开查看。',
  invalid_token: '登录已失效，请重新登录。',
  invalid_credentials: '邮箱或密码不正确。',
  invalid_code: '验证码不正确或已过期。',
  not_a_server: '该地址不是机房管家服务器。',
  https_required: '该地址不安全，请使用以 https:// 开头的地址。',
  no_profile: '请联系管理员开通权限',
  alarm_already_resolved: '该告警已被他人处理。',
  invalid_image: '无法使用该图片文件。',
  image_too_large: '图片过大。',
  unknown_image: '有照片未能上传到服务器。',
};
