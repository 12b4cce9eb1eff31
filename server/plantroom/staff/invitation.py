"""The text of the invitation mail."""

from plantroom.language import Language
from plantroom.mail.service import MailContent
from plantroom.staff.models import Staff


def render_invitation(staff: Staff, *, server_url: str) -> MailContent:
    if staff.user.language is Language.ZH:
        return MailContent(
            subject="邀请您使用机房管家",
            body=f"{staff.name}，您好：\n\n"
            "管理员已为您开通机房管家账号。登录步骤：\n\n"
            f"1. 打开机房管家，输入服务器地址 {server_url}\n"
            f"2. 输入邮箱 {staff.user.email}\n"
            "3. 点击“通过邮件获取验证码”，并输入收到的验证码。\n\n"
            "登录后可在“设置”中设定密码。\n",
        )
    return MailContent(
        subject="You are invited to Plantroom",
        body=f"Hello {staff.name},\n\n"
        "Your administrator has given you access to Plantroom. To sign in:\n\n"
        f"1. Open Plantroom and enter the server address {server_url}\n"
        f"2. Enter your email, {staff.user.email}\n"
        '3. Tap "Email me a one-time code" and enter the code you receive.\n\n'
        "You can then set a password in Settings.\n",
    )
