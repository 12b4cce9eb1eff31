"""The text of a push."""

from collections.abc import Sequence

from plantroom.alarms.messages import format_fault
from plantroom.alarms.models import Alarm
from plantroom.alarms.transitions import Severity
from plantroom.equipment.location import format_location
from plantroom.language import Language
from plantroom.notifications.service import PushText

MAX_NAME_COUNT = 3
TITLES = {
    Language.EN: {Severity.ALARM: "Alarm: {name}", Severity.OFFLINE: "Offline: {name}"},
    Language.ZH: {Severity.ALARM: "告警：{name}", Severity.OFFLINE: "离线：{name}"},
}
SUMMARY_TITLES = {
    Language.EN: {
        Severity.ALARM: "{count} alarms in {building}",
        Severity.OFFLINE: "{count} devices offline in {building}",
    },
    Language.ZH: {
        Severity.ALARM: "{building}：{count} 条告警",
        Severity.OFFLINE: "{building}：{count} 台设备离线",
    },
}
LIST_SEPARATORS = {Language.EN: ", ", Language.ZH: "、"}
RECOVERY_SUFFIXES = {Language.EN: " · Back to normal", Language.ZH: " · 已恢复正常"}


def render_push_text(alarms: Sequence[Alarm], language: Language) -> PushText:
    """`alarms` share a building and a severity, and are loaded with their project."""
    if len(alarms) > 1:
        return render_summary(alarms, language)
    [alarm] = alarms
    fault = format_fault(alarm, language)
    if alarm.recovered_at:
        fault += RECOVERY_SUFFIXES[language]
    return PushText(
        title=TITLES[language][alarm.severity].format(name=alarm.equipment.name),
        body=f"{fault}\n{alarm.project.name} · {format_location(alarm.equipment)}",
    )


def render_summary(alarms: Sequence[Alarm], language: Language) -> PushText:
    first_alarm = alarms[0]
    title = SUMMARY_TITLES[language][first_alarm.severity].format(
        count=len(alarms), building=first_alarm.equipment.building.name
    )
    names = list({alarm.equipment_id: alarm.equipment.name for alarm in alarms}.values())
    name_list = LIST_SEPARATORS[language].join(names[:MAX_NAME_COUNT])
    if len(names) > MAX_NAME_COUNT:
        name_list += "…"
    return PushText(title=title, body=f"{name_list}\n{first_alarm.project.name}")
