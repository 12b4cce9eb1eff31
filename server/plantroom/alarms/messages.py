"""The text of an alarm, for the API's `message` field and for what the server sends to people."""

from plantroom.alarms.models import Alarm
from plantroom.alarms.transitions import AlarmCode
from plantroom.language import Language

TEMPLATES = {
    Language.EN: {
        AlarmCode.HIGH: "{point_name} high",
        AlarmCode.LOW: "{point_name} low",
        AlarmCode.ON: "{point_name}: on",
        AlarmCode.OFF: "{point_name}: off",
        AlarmCode.OFFLINE: "No data",
    },
    Language.ZH: {
        AlarmCode.HIGH: "{point_name}过高",
        AlarmCode.LOW: "{point_name}过低",
        AlarmCode.ON: "{point_name}：开",
        AlarmCode.OFF: "{point_name}：关",
        AlarmCode.OFFLINE: "无数据上报",
    },
}


def render_alarm_message(code: AlarmCode, *, point_name: str | None, language: Language) -> str:
    return TEMPLATES[language][code].format(point_name=point_name)


def format_fault(alarm: Alarm, language: Language) -> str:
    """Return the message of `alarm`, with its value unless the point is binary."""
    point = alarm.point
    point_name = point.name if point else None
    message = render_alarm_message(alarm.code, point_name=point_name, language=language)
    if point and alarm.code in (AlarmCode.HIGH, AlarmCode.LOW):
        return f"{message} · {alarm.value:.7g} {point.unit}".rstrip()
    return message
