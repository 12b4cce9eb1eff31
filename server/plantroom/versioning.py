"""Optimistic concurrency: an edit made from an outdated copy of a record is refused."""

from collections.abc import Set

from pydantic import Field
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.errors import ConflictError
from plantroom.schemas import Schema


class Versioned:
    version: Mapped[int] = mapped_column(default=1)


class VersionedUpdate(Schema):
    version: int | None = Field(
        default=None, description="The version that the edit was made from; a mismatch is a 409."
    )


def apply_update(
    record: Versioned, update: VersionedUpdate, *, exclude: Set[str] = frozenset()
) -> None:
    """Copy the fields present in `update` to `record`, whose row the caller has locked."""
    if update.version not in (None, record.version):
        raise ConflictError(
            "stale_version", f"version is {update.version}, but the record is at {record.version}"
        )
    for field_name in update.model_fields_set - {"version", *exclude}:
        setattr(record, field_name, getattr(update, field_name))
    record.version += 1
