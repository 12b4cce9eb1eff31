"""Merges a file into a snapshot and validates the result. This blocks; call it in a thread."""

import re
from collections.abc import Callable, Mapping
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from plantroom.equipment.location import PlanPosition, clear_stale_position
from plantroom.equipment.models import PointKind
from plantroom.equipment.point_rules import validate_energy_type, validate_thresholds
from plantroom.equipment.schemas import EquipmentCreate, PointCreate
from plantroom.errors import InvalidInputError
from plantroom.imports.case_conflicts import validate_case
from plantroom.imports.changes import ChangeSet, ImportPlan
from plantroom.imports.columns import EQUIPMENT_FIELDS, POINT_FIELDS, Column
from plantroom.imports.errors import ErrorCollector
from plantroom.imports.links import validate_links
from plantroom.imports.parsing import Entry, ParsedFile
from plantroom.imports.references import References
from plantroom.imports.snapshot import Snapshot, StoredRecord
from plantroom.imports.text import normalize_text
from plantroom.projects.floors import extend_floor_range
from plantroom.projects.schemas import BuildingCreate

Fields = Mapping[Column, str]

BUILDING_FIELDS = {Column.BUILDING: "name"}
CAMEL_CASE_WORD = re.compile(r"\b[a-z]+[A-Z]\w+")


def plan_import(file: ParsedFile, snapshot: Snapshot, *, project_id: UUID) -> ImportPlan:
    planner = Planner(file, snapshot, project_id)
    validate_case(file, planner.references)
    for code, entry in file.equipment.items():
        planner.add_equipment(code, entry)
    for building_id, building in planner.buildings.items():
        planner.plan.buildings.add_record(building_id, building)
    for (code, key), entry in file.points.items():
        planner.add_point(code, key, entry)
    planner.errors.raise_errors()
    validate_links(file, planner.references, planner.plan)
    return planner.plan


class Planner:
    def __init__(self, file: ParsedFile, snapshot: Snapshot, project_id: UUID) -> None:
        self.columns = frozenset(file.header.columns.values())
        self.references = References(file, snapshot)
        self.resolvers: dict[Column, Callable[[str], UUID]] = {
            Column.BUILDING: self.references.get_building_id,
            Column.UPSTREAM_EQUIPMENT_CODE: self.references.resolve_equipment,
            Column.PARENT_METER: self.references.resolve_point,
        }
        self.errors = ErrorCollector()
        self.buildings: dict[UUID, BuildingCreate] = {}
        self.plan = ImportPlan(
            project_id,
            ChangeSet(snapshot.buildings),
            ChangeSet(snapshot.equipment),
            ChangeSet(snapshot.points),
        )

    def add_equipment(self, code: str, entry: Entry) -> None:
        equipment_id = self.references.equipment_ids[code]
        stored = self.plan.equipment.stored.get(equipment_id)
        try:
            equipment = EquipmentCreate(**self.merge_values(entry, stored, EQUIPMENT_FIELDS))
        except ValidationError as error:
            self.report_error(entry, EQUIPMENT_FIELDS, error)
            return
        if stored:
            clear_stale_position(equipment, PlanPosition.model_validate(stored))
        self.plan.equipment.add_record(equipment_id, equipment)
        self.add_building(entry, equipment)

    def add_building(self, entry: Entry, equipment: EquipmentCreate) -> None:
        """Create the building of `equipment` if it is missing, and make it include the floor."""
        building_id = equipment.building_id
        if building_id not in self.buildings:
            values = self.plan.buildings.stored.get(building_id) or {
                "project_id": self.plan.project_id,
                "name": entry.values[Column.BUILDING],
                "floors": 1,
            }
            try:
                self.buildings[building_id] = BuildingCreate.model_validate(values)
            except ValidationError as error:
                self.report_error(entry, BUILDING_FIELDS, error)
                return
        extend_floor_range(self.buildings[building_id], equipment.floor)

    def add_point(self, code: str, key: str, entry: Entry) -> None:
        point_id = self.references.point_ids[code, key]
        stored = self.plan.points.stored.get(point_id)
        defaults: dict[str, Any] = {
            "equipment_id": self.references.equipment_ids[code],
            "name": key,
            "kind": get_default_kind(entry, stored),
        }
        values = defaults | self.merge_values(entry, stored, POINT_FIELDS)
        try:
            point = PointCreate(**values)
            validate_point(point, stored)
        except (ValidationError, InvalidInputError) as error:
            self.report_error(entry, POINT_FIELDS, error)
            return
        self.plan.points.add_record(point_id, point)

    def merge_values(
        self, entry: Entry, stored: StoredRecord | None, fields: Fields
    ) -> dict[str, Any]:
        """An absent column keeps the stored value. An empty cell drops it, for the default."""
        values = stored._asdict() if stored else {}
        for column, field_name in fields.items():
            if column not in self.columns:
                continue
            if column not in entry.values:
                values.pop(field_name, None)
            elif column in self.resolvers:
                values[field_name] = self.resolve_reference(entry, column)
            elif not is_same_text(values.get(field_name), entry.values[column]):
                values[field_name] = entry.values[column]
        return values

    def resolve_reference(self, entry: Entry, column: Column) -> UUID | None:
        try:
            return self.resolvers[column](entry.values[column])
        except ValueError as error:
            self.errors.add_error(
                entry.get_row_number(column), column, "unknown_reference", str(error)
            )
            return None

    def report_error(
        self, entry: Entry, fields: Fields, error: ValidationError | InvalidInputError
    ) -> None:
        columns = {field_name: column for column, field_name in fields.items()}
        for field_name, code, message in list_field_errors(error):
            column = columns[to_snake(field_name)]
            self.errors.add_error(entry.get_row_number(column), column, code, message)


def is_same_text(stored_value: object, value: object) -> bool:
    return isinstance(stored_value, str) and normalize_text(stored_value) == value


def get_default_kind(entry: Entry, stored: StoredRecord | None) -> PointKind:
    if stored:
        return PointKind(stored.kind)
    return PointKind.METER if Column.ENERGY_TYPE in entry.values else PointKind.ANALOG


def validate_point(point: PointCreate, stored: StoredRecord | None) -> None:
    if stored and point.kind is not stored.kind:
        raise InvalidInputError(
            "kind_changed",
            f"kind is {stored.kind} and cannot change to {point.kind}; delete the point first",
            field="kind",
        )
    validate_thresholds(point, kind=point.kind)
    validate_energy_type(point.energy_type, kind=point.kind)


def list_field_errors(error: ValidationError | InvalidInputError) -> list[tuple[str, str, str]]:
    """Return each field, code and message of `error`, with fields spelt as the file's columns."""
    if isinstance(error, ValidationError):
        return [
            (str(detail["loc"][0]), detail["type"], f"{detail['msg']}; got {detail['input']!r}")
            for detail in error.errors()
        ]
    return [
        (item.field, item.code, CAMEL_CASE_WORD.sub(lambda word: to_snake(word[0]), item.message))
        for item in error.response.field_errors
    ]
