"""The text of the report's workbook and of the mail that carries it."""

from collections.abc import Mapping
from dataclasses import dataclass

from plantroom.equipment.models import EnergyType, SystemType
from plantroom.language import Language
from plantroom.mail.service import Attachment, MailContent
from plantroom.reports.months import parse_first_day
from plantroom.reports.schemas import MonthlyReport
from plantroom.xlsx import XLSX_MEDIA_TYPE


@dataclass(frozen=True)
class ReportTexts:
    # Templates for `fill_template`.
    title: str
    mail_body: str
    file_name: str
    finished_note: str
    unfinished_note: str

    sheet_name: str
    alarm_header: tuple[str, ...]
    system_header: tuple[str, ...]
    equipment_header: tuple[str, ...]
    punctuality_header: tuple[str, ...]
    technician_header: tuple[str, ...]
    energy_header: tuple[str, ...]
    all_systems: str
    work_orders: str
    rounds: str
    systems: Mapping[SystemType, str]
    energy_types: Mapping[EnergyType, str]


ENGLISH_TEXTS = ReportTexts(
    title="Monthly report for {project}, {month:%B %Y}",
    mail_body="The {month:%B %Y} report for {project} is attached.",
    file_name="monthly-report-{month:%Y-%m}.xlsx",
    finished_note="Figures as of {time:%Y-%m-%d %H:%M}, project time.",
    unfinished_note="This month is not over yet. Figures run to {time:%Y-%m-%d %H:%M}, project "
    "time, and energy is compared with the same span of the previous month.",
    sheet_name="Monthly report",
    alarm_header=(
        "Alarms",
        "Raised",
        "Still open",
        "Median minutes to acknowledge",
        "Median minutes to resolve",
    ),
    system_header=("Alarms by system", "Total", "Alarm", "Offline", "Warning"),
    equipment_header=("Equipment with the most alarms", "Code", "Alarms and repeats"),
    punctuality_header=(
        "Work due in the month",
        "On time",
        "Late",
        "Overdue",
        "Not due yet",
        "Share on time",
    ),
    technician_header=("Work per technician", "Work orders", "Hours on orders", "Rounds", "Late"),
    energy_header=("Energy", "This month", "Previous month", "Change"),
    all_systems="All systems",
    work_orders="Work orders",
    rounds="Rounds",
    systems={
        SystemType.HVAC: "HVAC",
        SystemType.POWER: "Power",
        SystemType.WATER: "Water",
        SystemType.LIFT: "Lifts",
        SystemType.FIRE: "Fire",
        SystemType.LIGHTING: "Lighting",
        SystemType.SECURITY: "Security",
        SystemType.OTHER: "Other",
    },
    energy_types={
        EnergyType.ELECTRICITY: "Electricity (kWh)",
        EnergyType.WATER: "Water (m³)",
        EnergyType.GAS: "Gas (m³)",
    },
)
CHINESE_TEXTS = ReportTexts(
    title="{project}月度报告（{month.year}年{month.month}月）",
    mail_body="附件是{project} {month.year}年{month.month}月的月度报告。",
    file_name="月度报告-{month:%Y-%m}.xlsx",
    finished_note="数据截至项目当地时间 {time:%Y-%m-%d %H:%M}。",
    unfinished_note="本月尚未结束。数据截至项目当地时间 {time:%Y-%m-%d %H:%M}，"
    "能耗与上月同期对比。",
    sheet_name="月度报告",
    alarm_header=("告警", "新增", "仍未处理", "确认用时中位数（分钟）", "处理用时中位数（分钟）"),
    system_header=("各系统告警", "合计", "告警", "离线", "预警"),
    equipment_header=("告警最多的设备", "编号", "告警次数（含重复）"),
    punctuality_header=("当月到期任务", "按时完成", "逾期完成", "逾期未完成", "未到期", "按时率"),
    technician_header=("技术员工作量", "工单", "工单工时", "巡检", "逾期完成"),
    energy_header=("能耗", "当月", "上月", "环比"),
    all_systems="全部系统",
    work_orders="工单",
    rounds="巡检",
    systems={
        SystemType.HVAC: "暖通空调",
        SystemType.POWER: "供配电",
        SystemType.WATER: "给排水",
        SystemType.LIFT: "电梯",
        SystemType.FIRE: "消防",
        SystemType.LIGHTING: "照明",
        SystemType.SECURITY: "安防",
        SystemType.OTHER: "其他",
    },
    energy_types={
        EnergyType.ELECTRICITY: "电（kWh）",
        EnergyType.WATER: "水（m³）",
        EnergyType.GAS: "燃气（m³）",
    },
)
TEXTS = {Language.EN: ENGLISH_TEXTS, Language.ZH: CHINESE_TEXTS}


def fill_template(template: str, report: MonthlyReport) -> str:
    return template.format(
        project=report.project_name, month=parse_first_day(report.month), time=report.generated_at
    )


def format_note(report: MonthlyReport, texts: ReportTexts) -> str:
    template = texts.unfinished_note if report.is_unfinished else texts.finished_note
    return fill_template(template, report)


def render_report_mail(report: MonthlyReport, texts: ReportTexts, workbook: bytes) -> MailContent:
    return MailContent(
        subject=fill_template(texts.title, report),
        body=f"{fill_template(texts.mail_body, report)}\n\n{format_note(report, texts)}\n",
        attachment=Attachment(fill_template(texts.file_name, report), XLSX_MEDIA_TYPE, workbook),
    )
