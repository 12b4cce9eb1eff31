import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.models import User
from plantroom.auth.principal import Principal
from plantroom.auth.rate_limits import RateLimit, count_attempt
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.energy.periods import BucketInterval
from plantroom.energy.schemas import EnergyQuery
from plantroom.energy.service import get_energy_report
from plantroom.equipment.models import EnergyType
from plantroom.errors import InvalidInputError
from plantroom.mail.service import enqueue_mail
from plantroom.projects.models import Project
from plantroom.reports.alarm_statistics import load_alarm_statistics
from plantroom.reports.messages import TEXTS, render_report_mail
from plantroom.reports.months import LocalMonth, parse_month
from plantroom.reports.schemas import MonthlyEnergy, MonthlyReport, ReportMailRead, ReportSelection
from plantroom.reports.work_statistics import (
    list_technician_work,
    load_round_punctuality,
    load_work_order_punctuality,
)
from plantroom.reports.workbook import render_workbook

MAX_MAILS_PER_WINDOW = 10


async def get_monthly_report(
    session: AsyncSession, principal: Principal, *, selection: ReportSelection
) -> MonthlyReport:
    project = await get_scoped(session, principal, Project, selection.project_id)
    zone = project.zone
    month = parse_month(selection.month, zone)
    now = get_current_time().astimezone(zone)
    if now < month.starts_at:
        raise InvalidInputError(
            "month_not_started",
            f"month {selection.month} has not started in {zone.key}",
            field="month",
        )
    return MonthlyReport(
        project_name=project.name,
        month=selection.month,
        is_unfinished=now < month.ends_at,
        generated_at=now,
        alarms=await load_alarm_statistics(session, project.id, month),
        work_orders=await load_work_order_punctuality(session, project.id, month, now),
        rounds=await load_round_punctuality(session, project.id, month, now.date()),
        technicians=await list_technician_work(session, project.id, month),
        energy=await list_monthly_energy(session, principal, project.id, month),
    )


async def list_monthly_energy(
    session: AsyncSession, principal: Principal, project_id: UUID, month: LocalMonth
) -> list[MonthlyEnergy]:
    items = []
    for energy_type in EnergyType:
        query = EnergyQuery(
            project_id=project_id,
            type=energy_type,
            interval=BucketInterval.MONTH,
            first_day=month.first_day,
            last_day=month.last_day,
        )
        report = await get_energy_report(session, principal, query=query)
        if report.meters:
            items.append(
                MonthlyEnergy(
                    type=energy_type,
                    consumption=report.total_consumption,
                    comparison=report.comparison,
                )
            )
    return items


async def email_monthly_report(
    session: AsyncSession, principal: Principal, *, selection: ReportSelection
) -> ReportMailRead:
    await count_attempt(session, RateLimit(f"reports:{principal.user_id}", MAX_MAILS_PER_WINDOW))
    report = await get_monthly_report(session, principal, selection=selection)
    user = await session.get_one(User, principal.user_id)
    texts = TEXTS[user.language]
    workbook = await asyncio.to_thread(render_workbook, report, texts)
    enqueue_mail(session, recipient=user.email, content=render_report_mail(report, texts, workbook))
    return ReportMailRead(email=user.email)
