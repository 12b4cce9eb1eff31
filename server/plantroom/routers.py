"""Every router of the API."""

from plantroom.alarms.routes import router as alarms_router
from plantroom.auth.routes import router as auth_router
from plantroom.early_warnings.routes import router as early_warnings_router
from plantroom.energy.routes import router as energy_router
from plantroom.equipment.routes import router as equipment_router
from plantroom.files.routes import router as files_router
from plantroom.gateways.routes import router as gateways_router
from plantroom.health import router as health_router
from plantroom.imports.routes import router as imports_router
from plantroom.inspections.routes import router as inspections_router
from plantroom.labels.routes import router as labels_router
from plantroom.maintenance_plans.routes import router as maintenance_plans_router
from plantroom.notifications.routes import router as notifications_router
from plantroom.portfolio.routes import router as portfolio_router
from plantroom.projects.routes import router as projects_router
from plantroom.realtime.routes import router as realtime_router
from plantroom.reports.routes import router as reports_router
from plantroom.staff.routes import router as staff_router
from plantroom.telemetry.routes import router as telemetry_router
from plantroom.work_orders.routes import router as work_orders_router

ROUTERS = [
    # Routes are matched in order, and POST /readings is the most frequent request.
    telemetry_router,
    alarms_router,
    auth_router,
    early_warnings_router,
    energy_router,
    equipment_router,
    files_router,
    gateways_router,
    health_router,
    imports_router,
    inspections_router,
    labels_router,
    maintenance_plans_router,
    notifications_router,
    portfolio_router,
    projects_router,
    realtime_router,
    reports_router,
    staff_router,
    work_orders_router,
]
