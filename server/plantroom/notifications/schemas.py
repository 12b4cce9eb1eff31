from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from plantroom.schemas import Schema

# Printable ASCII, so that the longest token fits in a PostgreSQL index entry.
DeviceToken = Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]


class PushTokenRegistration(Schema):
    token: DeviceToken


class PushSeverity(StrEnum):
    ALARM = "alarm"
    OFFLINE = "offline"


class PushMessage(Schema):
    """The data of the `push` event. `id` is the same on the socket and in each relay attempt."""

    id: UUID
    title: str
    body: str
    alarm_id: UUID
    project_id: UUID
    severity: PushSeverity
    alarm_count: int


class RelayRequest(PushMessage):
    user_id: UUID
    tokens: list[str]
