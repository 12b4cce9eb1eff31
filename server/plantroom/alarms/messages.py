"""The text of an alarm, for the API's `message` field and for what the server sends to people."""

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
