from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import Manager
from plantroom.reports import service
from plantroom.reports.schemas import MonthlyReport, ReportMailRead, ReportSelection
from plantroom.routing import RequestSession, create_router

router = create_router("reports")


@router.get("/reports/monthly")
async def get_monthly_report(
    query: Annotated[ReportSelection, Query()], principal: Manager, session: RequestSession
) -> MonthlyReport:
    """Return a project's report. A future month is refused as `month_not_started`."""
    return await service.get_monthly_report(session, principal, selection=query)


@router.post("/reports/monthly/email", status_code=202)
async def email_monthly_report(
    body: ReportSelection, principal: Manager, session: RequestSession
) -> ReportMailRead:
    """Mail the caller the report as XLSX. Refusals are `month_not_started` and `rate_limited`."""
    return await service.email_monthly_report(session, principal, selection=body)
