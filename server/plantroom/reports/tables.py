"""Arranges a report as the tables of its workbook."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from plantroom.reports.messages import ReportTexts
from plantroom.reports.schemas import AlarmStatistics, MonthlyEnergy, MonthlyReport, Punctuality


class FormattedNumber(NamedTuple):
    value: float | Decimal | None
    number_format: str = "#,##0.0"


CellValue = str | int | FormattedNumber


class Table(NamedTuple):
    header: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def build_tables(report: MonthlyReport, texts: ReportTexts) -> list[Table]:
    return [
        *build_alarm_tables(report.alarms, texts),
        *build_work_tables(report, texts),
        Table(texts.energy_header, [build_energy_row(item, texts) for item in report.energy]),
    ]


def build_alarm_tables(alarms: AlarmStatistics, texts: ReportTexts) -> list[Table]:
    medians = [
        FormattedNumber(duration_sec and duration_sec / 60)
        for duration_sec in (alarms.median_acknowledge_sec, alarms.median_resolve_sec)
    ]
    system_rows = [
        (texts.systems[item.system_type], item.total, item.alarm, item.offline, item.warning)
        for item in alarms.systems
    ]
    equipment_rows = [
        (item.name, item.code, item.occurrence_count) for item in alarms.top_equipment
    ]
    return [
        Table(
            texts.alarm_header,
            [[texts.all_systems, alarms.alarm_count, alarms.unresolved_count, *medians]],
        ),
        Table(texts.system_header, system_rows),
        Table(texts.equipment_header, equipment_rows),
    ]


def build_work_tables(report: MonthlyReport, texts: ReportTexts) -> list[Table]:
    punctuality_rows = [
        build_punctuality_row(texts.work_orders, report.work_orders),
        build_punctuality_row(texts.rounds, report.rounds),
    ]
    technician_rows = [
        (
            item.name,
            item.work_order_count,
            FormattedNumber(item.worked_sec / 3600),
            item.round_count,
            item.late_count,
        )
        for item in report.technicians
    ]
    return [
        Table(texts.punctuality_header, punctuality_rows),
        Table(texts.technician_header, technician_rows),
    ]


def build_punctuality_row(label: str, counts: Punctuality) -> list[CellValue]:
    return [
        label,
        counts.on_time_count,
        counts.late_count,
        counts.overdue_count,
        counts.upcoming_count,
        FormattedNumber(counts.on_time_percent and counts.on_time_percent / 100, "0.0%"),
    ]


def build_energy_row(energy: MonthlyEnergy, texts: ReportTexts) -> list[CellValue]:
    change_percent = energy.comparison.change_percent
    return [
        texts.energy_types[energy.type],
        FormattedNumber(energy.consumption, "#,##0.0##"),
        FormattedNumber(energy.comparison.previous_consumption, "#,##0.0##"),
        FormattedNumber(change_percent and change_percent / 100, "+0.0%;-0.0%;0.0%"),
    ]
