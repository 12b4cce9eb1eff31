import type * as en from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof en.auth> = {
  tagline: '每栋楼宇，每套系统',
  signIn: '登录',
  serverAddress: '服务器地址',
  serverAddressHint: '可在邀请邮件中找到。',
  serverAddressInvalid: '请输入地址，如 plantroom.company.com',
  changeServer: '更换服务器',
  email: '邮箱',
  password: '密码',
  requestCode: '通过邮件获取验证码',
  codeTitle: '请查收邮件',
  codeSent: '如果 {{email}} 已开通账号，将收到 6 位验证码，10 分钟内有效。',
  code: '验证码',
  codeInvalid: '请输入邮件中的 6 位数字',
  resendCode: '重新发送验证码',
  codeResent: '新的验证码已发送',
  usePassword: '使用密码登录',
};
