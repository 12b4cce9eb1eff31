"""Validates a submission against a round's snapshot, and records it on the round."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from plantroom.assignments.device_time import clamp_device_time
from plantroom.errors import FieldError, InvalidInputError
from plantroom.inspections.answers import build_result, format_result_field
from plantroom.inspections.models import InspectionRound, RoundState
from plantroom.inspections.schemas import CheckItem, RoundResult, RoundResultInput, RoundSubmission
from plantroom.local_time import get_day_start, get_local_day

MAX_REPORTED_MISSING_COUNT = 200


def parse_items(inspection_round: InspectionRound) -> dict[str, CheckItem]:
    return {item["id"]: CheckItem.model_validate(item) for item in inspection_round.items}


def get_item(items: Mapping[str, CheckItem], item_id: str, *, field: str) -> CheckItem:
    if item_id not in items:
        raise InvalidInputError(
            "unknown_item", f"itemId {item_id!r} is not an item of the round", field=field
        )
    return items[item_id]


def validate_stop_ids(
    inspection_round: InspectionRound, equipment_ids: Sequence[UUID], *, field: str
) -> None:
    if unknown_ids := set(equipment_ids) - {stop.equipment_id for stop in inspection_round.stops}:
        raise InvalidInputError(
            "unknown_stop", f"Equipment {min(unknown_ids)} is not on the route", field=field
        )


def validate_submission(
    inspection_round: InspectionRound, submission: RoundSubmission
) -> list[RoundResult]:
    """Return the results with their flags. Load the round with its stops' equipment."""
    stop_ids_by_field = {
        "results": [entry.equipment_id for entry in submission.results],
        "unreachableStops": [stop.equipment_id for stop in submission.unreachable_stops],
        "scans": [scan.equipment_id for scan in submission.scans],
    }
    for field, equipment_ids in stop_ids_by_field.items():
        validate_stop_ids(inspection_round, equipment_ids, field=field)

    results = build_results(parse_items(inspection_round), submission.results)
    if missing_answers := list_missing_answers(inspection_round, submission, results):
        error = InvalidInputError(
            "round_incomplete",
            f"{missing_answers[0].message}; required answers missing: {len(missing_answers)}",
        )
        error.response.field_errors = missing_answers[:MAX_REPORTED_MISSING_COUNT]
        raise error
    return results


def build_results(
    items: Mapping[str, CheckItem], entries: Sequence[RoundResultInput]
) -> list[RoundResult]:
    results: dict[str, RoundResult | None] = {}
    for entry in entries:
        field = format_result_field(entry.equipment_id, entry.item_id)
        if field in results:
            raise InvalidInputError("duplicate_result", f"{field} occurs twice", field=field)
        results[field] = build_result(get_item(items, entry.item_id, field=field), entry)
    return [result for result in results.values() if result]


def list_missing_answers(
    inspection_round: InspectionRound, submission: RoundSubmission, results: Sequence[RoundResult]
) -> list[FieldError]:
    answered_keys = {(result.equipment_id, result.item_id) for result in results}
    unreachable_ids = {stop.equipment_id for stop in submission.unreachable_stops}
    required_items = [item for item in parse_items(inspection_round).values() if item.required]
    return [
        FieldError(
            field=format_result_field(stop.equipment_id, item.id),
            code="missing_answer",
            message=f"item {item.label!r} has no answer for equipment {stop.equipment.code!r}",
        )
        for stop in inspection_round.stops
        if stop.is_required and stop.equipment_id not in unreachable_ids
        for item in required_items
        if (stop.equipment_id, item.id) not in answered_keys
    ]


def record_submission(
    inspection_round: InspectionRound,
    submission: RoundSubmission,
    results: Sequence[RoundResult],
    *,
    actor_id: UUID,
    zone: ZoneInfo,
    now: datetime,
) -> None:
    period_start = get_day_start(inspection_round.start_date, zone)
    submitted_at = clamp_device_time(submission.performed_at, now=now, earliest=period_start)
    inspection_round.state = RoundState.SUBMITTED
    inspection_round.started_at = min(inspection_round.started_at or submitted_at, submitted_at)
    inspection_round.submitted_at = submitted_at
    inspection_round.submitted_date = get_local_day(submitted_at, zone)
    inspection_round.submitted_by = actor_id
    inspection_round.assignee_id = inspection_round.assignee_id or actor_id
    inspection_round.withdrawn_at = None
    inspection_round.results = [result.model_dump(mode="json") for result in results]

    reasons = {stop.equipment_id: stop.reason for stop in submission.unreachable_stops}
    scan_times = {
        scan.equipment_id: clamp_device_time(
            scan.scanned_at, now=submitted_at, earliest=period_start
        )
        for scan in submission.scans
    }
    flag_counts = Counter(result.equipment_id for result in results if result.flagged)
    flag_counts.update(reasons.keys())
    inspection_round.flag_count = flag_counts.total()
    for stop in inspection_round.stops:
        stop.unreachable_reason = reasons.get(stop.equipment_id)
        stop.scanned_at = scan_times.get(stop.equipment_id)
        stop.flag_count = flag_counts[stop.equipment_id]
