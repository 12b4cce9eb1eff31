"""The text of the escalation mail."""

from collections.abc import Sequence
from dataclasses import dataclass

from plantroom.alarms.messages import format_fault
from plantroom.alarms.models import Alarm
from plantroom.alarms.schemas import AlarmGroup
from plantroom.equipment.location import format_location
from plantroom.language import Language
from plantroom.mail.service import MailContent

MAX_LISTED_ALARM_COUNT = 20


@dataclass(frozen=True)
class Templates:
    subject: str
    group_subject: str
    introduction: str
    managers_notified: str
    likely_source: str
    alarm: str
    remainder: str
    closing: str


TEMPLATES = {
    Language.EN: Templates(
        subject="Unacknowledged alarm at {project}: {equipment}",
        group_subject="{count} unacknowledged alarms at {project}, {building}",
        introduction="Nobody has acknowledged the following at {project}.",
        managers_notified="The project's managers have already been emailed.",
        likely_source="Likely common cause: {equipment}",
        alarm="{equipment} ({code}): {fault}\n{location}\nSince {started_at:%Y-%m-%d %H:%M}",
        remainder="…and {count} more.",
        closing="Open Alarms in Plantroom to acknowledge or to create a work order.\n"
        "Times are in the project's time zone, {time_zone}.",
    ),
    Language.ZH: Templates(
        subject="{project}有告警未确认：{equipment}",
        group_subject="{project}{building}有 {count} 条告警未确认",
        introduction="{project}的以下告警仍无人确认。",
        managers_notified="此前已邮件通知项目经理。",
        likely_source="疑似故障源头：{equipment}",
        alarm="{equipment}（{code}）：{fault}\n{location}\n开始于 {started_at:%Y-%m-%d %H:%M}",
        remainder="……另有 {count} 条。",
        closing="请打开机房管家，确认告警或创建工单。\n以上时间为项目所在时区（{time_zone}）。",
    ),
}


def render_escalation_mail(
    alarms: Sequence[Alarm], group: AlarmGroup | None, language: Language
) -> MailContent:
    """`alarms` are loaded with their project, and still have their previous escalation level."""
    templates, project = TEMPLATES[language], alarms[0].project
    paragraphs = [templates.introduction.format(project=project.name)]
    if alarms[0].escalation_level:
        paragraphs.append(templates.managers_notified)
    if group:
        paragraphs.append(templates.likely_source.format(equipment=group.source_equipment_name))
    paragraphs += [render_alarm(alarm, language) for alarm in alarms[:MAX_LISTED_ALARM_COUNT]]
    if len(alarms) > MAX_LISTED_ALARM_COUNT:
        paragraphs.append(templates.remainder.format(count=len(alarms) - MAX_LISTED_ALARM_COUNT))
    paragraphs.append(templates.closing.format(time_zone=project.time_zone))
    return MailContent(render_subject(alarms, language), body="\n\n".join(paragraphs) + "\n")


def render_subject(alarms: Sequence[Alarm], language: Language) -> str:
    templates, equipment = TEMPLATES[language], alarms[0].equipment
    template = templates.subject if len(alarms) == 1 else templates.group_subject
    return template.format(
        count=len(alarms),
        project=alarms[0].project.name,
        building=equipment.building.name,
        equipment=equipment.name,
    )


def render_alarm(alarm: Alarm, language: Language) -> str:
    return TEMPLATES[language].alarm.format(
        equipment=alarm.equipment.name,
        code=alarm.equipment.code,
        fault=format_fault(alarm, language),
        location=format_location(alarm.equipment),
        started_at=alarm.last_breach_started_at.astimezone(alarm.project.zone),
    )
