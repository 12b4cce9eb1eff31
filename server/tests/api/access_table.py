"""Who may use each route, and what it answers to a user of another project."""

from enum import Enum, auto

ADMINS = {"admin"}
MANAGERS = {"manager", *ADMINS}
STAFF = {"technician", *MANAGERS}
GATEWAYS = {"gateway"}
ANYONE = {"anonymous", "deactivated", *GATEWAYS, *STAFF}


class Scope(Enum):
    # The request names a record, which is not found.
    NOT_FOUND = auto()
    # A list or total, which leaves the project out.
    FILTERED = auto()
    # The route has no project data, or is only for admins, who see every project.
    UNSCOPED = auto()


NOT_FOUND, FILTERED, UNSCOPED = Scope

ACCESS = {
    "GET /health": (ANYONE, UNSCOPED),
    "POST /auth/login": (ANYONE, UNSCOPED),
    "POST /auth/code/request": (ANYONE, UNSCOPED),
    "POST /auth/code/verify": (ANYONE, UNSCOPED),
    "POST /auth/renew": (STAFF, UNSCOPED),
    "POST /auth/logout": (STAFF, UNSCOPED),
    "PUT /auth/password": (STAFF, UNSCOPED),
    "GET /me": (STAFF, UNSCOPED),
    "PATCH /me": (STAFF, UNSCOPED),
    "PUT /me/push-token": (STAFF, UNSCOPED),
    "DELETE /me/push-token": (STAFF, UNSCOPED),
    # Staff
    "GET /staff": (ADMINS, UNSCOPED),
    "POST /staff": (ADMINS, UNSCOPED),
    "GET /staff/{userId}": (ADMINS, UNSCOPED),
    "PATCH /staff/{userId}": (ADMINS, UNSCOPED),
    "POST /staff/{userId}/invitation": (ADMINS, UNSCOPED),
    "POST /staff/{userId}/unassignment-preview": (ADMINS, UNSCOPED),
    "GET /projects/{id}/assignees": (STAFF, NOT_FOUND),
    "GET /workloads": (MANAGERS, FILTERED),
    # Projects and buildings
    "GET /projects": (STAFF, FILTERED),
    "POST /projects": (ADMINS, UNSCOPED),
    "GET /projects/{id}": (STAFF, NOT_FOUND),
    "PATCH /projects/{id}": (ADMINS, UNSCOPED),
    "DELETE /projects/{id}": (ADMINS, UNSCOPED),
    "GET /projects/{id}/dashboard": (STAFF, NOT_FOUND),
    "GET /buildings": (STAFF, FILTERED),
    "POST /buildings": (ADMINS, UNSCOPED),
    "GET /buildings/{id}": (STAFF, NOT_FOUND),
    "PATCH /buildings/{id}": (ADMINS, UNSCOPED),
    "DELETE /buildings/{id}": (ADMINS, UNSCOPED),
    "PUT /buildings/{id}/floor-plans/{floor}": (ADMINS, UNSCOPED),
    "DELETE /buildings/{id}/floor-plans/{floor}": (ADMINS, UNSCOPED),
    "POST /images": (STAFF, NOT_FOUND),
    "GET /images/{id}": (STAFF, NOT_FOUND),
    # Equipment and points
    "GET /equipment": (STAFF, FILTERED),
    "POST /equipment": (ADMINS, UNSCOPED),
    "GET /equipment/{id}": (STAFF, NOT_FOUND),
    "PATCH /equipment/{id}": (ADMINS, UNSCOPED),
    "DELETE /equipment/{id}": (ADMINS, UNSCOPED),
    "POST /equipment/{id}/duplicate": (ADMINS, UNSCOPED),
    "POST /imports/equipment": (ADMINS, UNSCOPED),
    "GET /exports/equipment": (ADMINS, UNSCOPED),
    "POST /labels/email": (ADMINS, UNSCOPED),
    "GET /points": (STAFF, FILTERED),
    "POST /points": (ADMINS, UNSCOPED),
    "GET /points/{id}": (STAFF, NOT_FOUND),
    "PATCH /points/{id}": (ADMINS, UNSCOPED),
    "DELETE /points/{id}": (ADMINS, UNSCOPED),
    "GET /points/{id}/threshold-changes": (STAFF, NOT_FOUND),
    "POST /points/{id}/apply-thresholds": (ADMINS, UNSCOPED),
    # Gateways and readings
    "GET /gateways": (ADMINS, UNSCOPED),
    "POST /gateways": (ADMINS, UNSCOPED),
    "GET /gateways/{id}": (ADMINS, UNSCOPED),
    "POST /gateways/{id}/revoke": (ADMINS, UNSCOPED),
    "POST /readings": (GATEWAYS, UNSCOPED),
    "GET /readings": (STAFF, NOT_FOUND),
    "GET /points/{id}/trend": (STAFF, NOT_FOUND),
    # Alarms
    "GET /alarms": (STAFF, FILTERED),
    "GET /alarms/counts": (STAFF, FILTERED),
    "POST /alarms/acknowledge": (STAFF, NOT_FOUND),
    "POST /alarms/resolve": (STAFF, NOT_FOUND),
    "GET /alarms/{id}": (STAFF, NOT_FOUND),
    "POST /alarms/{id}/acknowledge": (STAFF, NOT_FOUND),
    "POST /alarms/{id}/resolve": (STAFF, NOT_FOUND),
    "GET /maintenance-windows": (STAFF, FILTERED),
    "POST /maintenance-windows": (MANAGERS, NOT_FOUND),
    "POST /maintenance-windows/{id}/end": (MANAGERS, NOT_FOUND),
    # Early warnings and reports
    "GET /early-warnings": (STAFF, FILTERED),
    "GET /early-warnings/{id}": (STAFF, NOT_FOUND),
    "POST /early-warnings/{id}/dismiss": (STAFF, NOT_FOUND),
    "GET /points/{id}/early-warnings": (STAFF, NOT_FOUND),
    "GET /reports/monthly": (MANAGERS, NOT_FOUND),
    "POST /reports/monthly/email": (MANAGERS, NOT_FOUND),
    # Energy
    "GET /energy": (STAFF, NOT_FOUND),
    "GET /energy/today": (STAFF, FILTERED),
    "GET /energy/ranking": (STAFF, FILTERED),
    "GET /energy/corrections": (STAFF, NOT_FOUND),
    "POST /energy/corrections": (MANAGERS, NOT_FOUND),
    "POST /energy/corrections/{id}/revert": (MANAGERS, NOT_FOUND),
    "GET /energy/rates": (STAFF, NOT_FOUND),
    "POST /energy/rates": (MANAGERS, NOT_FOUND),
    "DELETE /energy/rates/{id}": (MANAGERS, NOT_FOUND),
    "GET /projects/{id}/opening-hours": (STAFF, NOT_FOUND),
    "PUT /projects/{id}/opening-hours": (MANAGERS, NOT_FOUND),
    # Inspections
    "GET /templates": (MANAGERS, FILTERED),
    "POST /templates": (ADMINS, UNSCOPED),
    "GET /templates/{id}": (MANAGERS, NOT_FOUND),
    "PATCH /templates/{id}": (ADMINS, UNSCOPED),
    "DELETE /templates/{id}": (ADMINS, UNSCOPED),
    "GET /rounds": (STAFF, FILTERED),
    "GET /rounds/{id}": (STAFF, NOT_FOUND),
    "POST /rounds/{id}/assign": (STAFF, NOT_FOUND),
    "POST /rounds/{id}/start": (STAFF, NOT_FOUND),
    "POST /rounds/{id}/submit": (STAFF, NOT_FOUND),
    # Work orders and maintenance plans
    "GET /me/work": (STAFF, FILTERED),
    "GET /work-summary": (STAFF, FILTERED),
    "GET /work-orders": (STAFF, FILTERED),
    "POST /work-orders": (STAFF, NOT_FOUND),
    "GET /work-orders/{id}": (STAFF, NOT_FOUND),
    "PATCH /work-orders/{id}": (STAFF, NOT_FOUND),
    "POST /work-orders/{id}/assign": (STAFF, NOT_FOUND),
    "POST /work-orders/{id}/start": (STAFF, NOT_FOUND),
    "POST /work-orders/{id}/pause": (STAFF, NOT_FOUND),
    "POST /work-orders/{id}/complete": (STAFF, NOT_FOUND),
    "POST /work-orders/{id}/cancel": (MANAGERS, NOT_FOUND),
    "POST /work-orders/{id}/photos": (STAFF, NOT_FOUND),
    "DELETE /work-orders/{id}/photos/{imageId}": (STAFF, NOT_FOUND),
    "GET /maintenance-plans": (STAFF, FILTERED),
    "POST /maintenance-plans": (MANAGERS, NOT_FOUND),
    "GET /maintenance-plans/{id}": (STAFF, NOT_FOUND),
    "PATCH /maintenance-plans/{id}": (MANAGERS, NOT_FOUND),
    "DELETE /maintenance-plans/{id}": (MANAGERS, NOT_FOUND),
}
