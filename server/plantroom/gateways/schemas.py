from datetime import datetime
from uuid import UUID

from pydantic import Field

from plantroom.gateways.models import RejectionReason
from plantroom.schemas import Name, Schema


class GatewayCreate(Schema):
    project_id: UUID
    name: Name


class GatewayRead(GatewayCreate):
    id: UUID
    created_at: datetime
    last_contact_at: datetime | None
    revoked_at: datetime | None


class GatewayWithKey(GatewayRead):
    api_key: str | None = Field(
        default=None, description="Shown once. A replay by Idempotency-Key returns null."
    )


class RejectedReading(Schema):
    equipment_code: str
    point_key: str
    reason: RejectionReason


class GatewayRejectionRead(RejectedReading):
    equipment_id: UUID | None = Field(description="The equipment that has `equipmentCode` now.")
    reading_count: int
    last_rejected_at: datetime


class GatewayDetail(GatewayRead):
    rejections: list[GatewayRejectionRead] = Field(default_factory=list)
