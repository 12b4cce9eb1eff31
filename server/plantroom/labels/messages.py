"""The text of the labels and of the mail that carries them."""

from plantroom.language import Language
from plantroom.mail.service import Attachment, MailContent


def render_label_mail(
    language: Language, *, project_name: str, label_count: int, pdf: bytes
) -> MailContent:
    if language is Language.ZH:
        return MailContent(
            subject=f"{project_name}的设备二维码标签",
            body=f"附件是{project_name}的设备二维码标签，共 {label_count} 个。\n\n"
            "请按实际大小（100%）打印在 A4 纸上，"
            "或使用每页 14 枚（99.1 × 38.1 毫米）的 A4 不干胶标签纸。\n\n"
            "用机房管家扫描标签，即可打开对应设备。\n",
            attachment=Attachment("设备标签.pdf", "application/pdf", pdf),
        )
    return MailContent(
        subject=f"QR labels for {project_name}",
        body=f"Your QR labels for {project_name} are attached ({label_count} in all).\n\n"
        "Print them at actual size (100%) on A4 paper, "
        "or on A4 sheets of 14 labels (99.1 × 38.1 mm).\n\n"
        "Scan a label with Plantroom to open its equipment.\n",
        attachment=Attachment("equipment-labels.pdf", "application/pdf", pdf),
    )
