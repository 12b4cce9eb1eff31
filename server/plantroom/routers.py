"""Every router of the API."""

from plantroom.alarms.routes import router as alarms_router
from plantroom.auth.routes import router as auth_router
from plantroom.equipment.routes import router as equipment_router
from plantroom.gateways.routes import router as gateways_router
from plantroom.health import router as health_router
from plantroom.portfolio.routes import router as portfolio_router
from plantroom.projects.routes import router as projects_router
from plantroom.realtime.routes import router as realtime_router
from plantroom.staff.routes import router as staff_router
from plantroom.telemetry.routes import router as telemetry_router

ROUTERS = [
    alarms_router,
    auth_router,
    equipment_router,
    gateways_router,
    health_router,
    portfolio_router,
    projects_router,
    realtime_router,
    staff_router,
    telemetry_router,
]
