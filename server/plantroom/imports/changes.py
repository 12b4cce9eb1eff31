"""What an import changes."""

from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from plantroom.equipment.schemas import EquipmentCreate, PointCreate
from plantroom.imports.schemas import ImportCounts
from plantroom.imports.snapshot import StoredRecord
from plantroom.projects.schemas import BuildingCreate
from plantroom.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


@dataclass
class ChangeSet(Generic[SchemaT]):
    """The stored and the new values of one kind of record, by id."""

    stored: dict[UUID, StoredRecord]
    created: dict[UUID, SchemaT] = field(default_factory=dict)
    updated: dict[UUID, SchemaT] = field(default_factory=dict)
    unchanged_count: int = 0

    def add_record(self, record_id: UUID, values: SchemaT) -> None:
        if record_id not in self.stored:
            self.created[record_id] = values
        elif values.model_dump().items() <= self.stored[record_id]._asdict().items():
            self.unchanged_count += 1
        else:
            self.updated[record_id] = values

    def merge_records(self) -> dict[UUID, SchemaT | StoredRecord]:
        """Return all records of the project as they are after the import."""
        return {**self.stored, **self.created, **self.updated}

    def count_records(self) -> ImportCounts:
        return ImportCounts(
            created=len(self.created), updated=len(self.updated), unchanged=self.unchanged_count
        )


@dataclass(frozen=True)
class ImportPlan:
    project_id: UUID
    buildings: ChangeSet[BuildingCreate]
    equipment: ChangeSet[EquipmentCreate]
    points: ChangeSet[PointCreate]
