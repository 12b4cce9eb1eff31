"""Validates the supply and sub-meter links of a project as they are after an import."""

from collections.abc import Mapping
from uuid import UUID

from plantroom.equipment.hierarchy import find_cycle
from plantroom.imports.changes import ImportPlan
from plantroom.imports.columns import Column
from plantroom.imports.errors import ErrorCollector
from plantroom.imports.parsing import Entry, ParsedFile
from plantroom.imports.references import References


def validate_links(file: ParsedFile, references: References, plan: ImportPlan) -> None:
    errors = ErrorCollector()
    equipment = {references.equipment_ids[code]: entry for code, entry in file.equipment.items()}
    points = {references.point_ids[key]: entry for key, entry in file.points.items()}
    report_supply_cycle(plan, equipment, errors)
    report_meter_cycle(plan, points, errors)
    report_meter_mismatches(plan, points, errors)
    errors.raise_errors()


def report_supply_cycle(
    plan: ImportPlan, entries: Mapping[UUID, Entry], errors: ErrorCollector
) -> None:
    parents = {
        equipment_id: equipment.upstream_equipment_id
        for equipment_id, equipment in plan.equipment.merge_records().items()
    }
    column = Column.UPSTREAM_EQUIPMENT_CODE
    for equipment_id in find_cycle(parents) & entries.keys():
        row_number = entries[equipment_id].get_row_number(column)
        errors.add_error(row_number, column, "supply_cycle", "the equipment would supply itself")


def report_meter_cycle(
    plan: ImportPlan, entries: Mapping[UUID, Entry], errors: ErrorCollector
) -> None:
    parents = {
        point_id: point.parent_point_id for point_id, point in plan.points.merge_records().items()
    }
    for point_id in find_cycle(parents) & entries.keys():
        row_number = entries[point_id].first_row_number
        message = "the meter would be its own sub-meter"
        errors.add_error(row_number, Column.PARENT_METER, "meter_cycle", message)


def report_meter_mismatches(
    plan: ImportPlan, entries: Mapping[UUID, Entry], errors: ErrorCollector
) -> None:
    points = plan.points.merge_records()
    for point_id, point in points.items():
        parent_id = point.parent_point_id
        if parent_id is None or parent_id not in points:
            continue
        if point.energy_type and point.energy_type is points[parent_id].energy_type:
            continue
        if point_id in entries:
            errors.add_error(
                entries[point_id].first_row_number,
                Column.PARENT_METER,
                "invalid_parent_meter",
                "the point and its parent_meter must be meters of the same energy_type",
            )
        elif parent_id in entries:
            errors.add_error(
                entries[parent_id].first_row_number,
                Column.ENERGY_TYPE,
                "sub_meter_type_mismatch",
                f"the sub-meter {point.key!r} has energy_type {point.energy_type}",
            )
