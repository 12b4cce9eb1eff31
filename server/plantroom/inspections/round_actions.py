"""Assigning, starting and submitting rounds."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from plantroom.assignments.device_time import clamp_device_time
from plantroom.assignments.schemas import WorkChange
from plantroom.assignments.service import authorize_assignee_change, lock_for_assignment
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped
from plantroom.clock import get_current_time
from plantroom.errors import ConflictError, ForbiddenError
from plantroom.files.service import validate_image_ids
from plantroom.inspections.models import InspectionRound, RoundState, RoundStop
from plantroom.inspections.schemas import RoundSubmission
from plantroom.inspections.submission import record_submission, validate_submission
from plantroom.local_time import get_day_start
from plantroom.projects.models import Project
from plantroom.realtime.events import publish_project_event


def publish_round_change(session: AsyncSession, inspection_round: InspectionRound) -> None:
    data = WorkChange.model_validate(inspection_round)
    publish_project_event(session, project_id=data.project_id, name="round:update", data=data)


def require_unsubmitted(inspection_round: InspectionRound) -> None:
    if inspection_round.state is RoundState.SUBMITTED:
        raise ConflictError(
            "round_already_submitted", f"Round {inspection_round.id} is already submitted"
        )


def authorize_performer(principal: Principal, inspection_round: InspectionRound) -> None:
    """Refuse a technician if the round has always been assigned to someone else.

    After a change of assignee, an offline device may still show the round as its user's own or as
    claimable, and the work done on it must not be lost.
    """
    is_available = inspection_round.assignee_id in (None, principal.user_id)
    if not (is_available or inspection_round.has_assignee_changed or principal.can_manage):
        raise ForbiddenError(
            "not_assignee", f"Round {inspection_round.id} is assigned to another user"
        )


def change_round_assignee(
    session: AsyncSession, inspection_round: InspectionRound, assignee_id: UUID | None
) -> None:
    inspection_round.assignee_id = assignee_id
    inspection_round.has_assignee_changed = True
    # Answers stay on a device until they are submitted, so the new assignee starts afresh.
    inspection_round.started_at = None
    if inspection_round.state is RoundState.IN_PROGRESS:
        inspection_round.state = RoundState.SCHEDULED
    publish_round_change(session, inspection_round)


async def assign_round(
    session: AsyncSession, principal: Principal, *, round_id: UUID, assignee_id: UUID | None
) -> None:
    inspection_round = await lock_for_assignment(
        session, principal, InspectionRound, round_id, assignee_id=assignee_id
    )
    require_unsubmitted(inspection_round)
    if assignee_id == inspection_round.assignee_id:
        return
    authorize_assignee_change(
        principal, inspection_round, assignee_id=assignee_id, conflict_code="round_already_assigned"
    )
    change_round_assignee(session, inspection_round, assignee_id)


async def start_round(
    session: AsyncSession, principal: Principal, *, round_id: UUID, performed_at: datetime | None
) -> None:
    inspection_round = await lock_for_assignment(
        session, principal, InspectionRound, round_id, assignee_id=principal.user_id
    )
    require_unsubmitted(inspection_round)
    authorize_performer(principal, inspection_round)
    if inspection_round.started_at:
        return
    if inspection_round.assignee_id is None:
        change_round_assignee(session, inspection_round, principal.user_id)
    else:
        publish_round_change(session, inspection_round)

    project = await session.get_one(Project, inspection_round.project_id)
    period_start = get_day_start(inspection_round.start_date, project.zone)
    inspection_round.started_at = clamp_device_time(
        performed_at, now=get_current_time(), earliest=period_start
    )
    inspection_round.withdrawn_at = None
    if inspection_round.state is RoundState.SCHEDULED:
        inspection_round.state = RoundState.IN_PROGRESS


async def submit_round(
    session: AsyncSession, principal: Principal, *, round_id: UUID, submission: RoundSubmission
) -> None:
    options = [
        joinedload(InspectionRound.project),
        selectinload(InspectionRound.stops).joinedload(RoundStop.equipment),
    ]
    inspection_round = await get_scoped(
        session, principal, InspectionRound, round_id, options=options, lock=True
    )
    require_unsubmitted(inspection_round)
    authorize_performer(principal, inspection_round)
    results = validate_submission(inspection_round, submission)
    image_ids = {image_id for result in results for image_id in result.photos}
    await validate_image_ids(
        session, image_ids, project_id=inspection_round.project_id, field="results"
    )
    record_submission(
        inspection_round,
        submission,
        results,
        actor_id=principal.user_id,
        zone=inspection_round.project.zone,
        now=get_current_time(),
    )
    publish_round_change(session, inspection_round)
