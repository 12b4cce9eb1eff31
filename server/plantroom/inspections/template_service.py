"""Templates. Writes lock the project first, so that a route's equipment is not deleted midway."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.sql.base import ExecutableOption

from plantroom.assignments.service import lock_assignee, lock_for_assignment, lock_records
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, match_scope, select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.equipment.schemas import EquipmentReference
from plantroom.errors import InvalidInputError
from plantroom.filters import match_any
from plantroom.inspections.models import InspectionRound, InspectionTemplate, RoundStop
from plantroom.inspections.round_actions import publish_round_change
from plantroom.inspections.round_queries import IS_PENDING_ROUND
from plantroom.inspections.scheduling import generate_rounds
from plantroom.inspections.schemas import TemplateCreate, TemplateDetail, TemplateUpdate
from plantroom.local_time import get_local_day
from plantroom.pagination import ProjectPageQuery, RowPage, SortKey, fetch_page
from plantroom.projects.models import Project
from plantroom.versioning import apply_update


def build_read_options() -> list[ExecutableOption]:
    return [joinedload(InspectionTemplate.project), joinedload(InspectionTemplate.assignee)]


async def list_templates(
    session: AsyncSession, principal: Principal, *, query: ProjectPageQuery
) -> RowPage[InspectionTemplate]:
    statement = select_scoped(principal, InspectionTemplate, query.project_id)
    order = [SortKey(InspectionTemplate.name), SortKey(InspectionTemplate.id)]
    return await fetch_page(
        session, statement.options(*build_read_options()), order=order, page=query
    )


async def get_template_detail(
    session: AsyncSession, principal: Principal, *, template_id: UUID
) -> TemplateDetail:
    template = await get_scoped(
        session, principal, InspectionTemplate, template_id, options=build_read_options()
    )
    route = await session.scalars(
        select(Equipment)
        .where(match_any(Equipment.id, template.equipment_ids))
        .options(joinedload(Equipment.building))
    )
    references = {equipment.id: EquipmentReference.model_validate(equipment) for equipment in route}
    detail = TemplateDetail.model_validate(template)
    detail.equipment = [references[equipment_id] for equipment_id in template.equipment_ids]
    return detail


async def create_template(
    session: AsyncSession, principal: Principal, *, values: TemplateCreate
) -> InspectionTemplate:
    project = await get_scoped(session, principal, Project, values.project_id, lock=True)
    await validate_route(session, principal, values.equipment_ids, project_id=project.id)
    await lock_assignee(session, principal, assignee_id=values.assignee_id, project_id=project.id)
    today = get_local_day(get_current_time(), project.zone)
    template = InspectionTemplate(**values.model_dump(), next_round_date=today)
    session.add(template)
    await session.flush()
    await generate_rounds(session, [template], today=today)
    return template


async def update_template(
    session: AsyncSession, principal: Principal, *, template_id: UUID, update: TemplateUpdate
) -> None:
    project = await lock_owning_project(session, principal, InspectionTemplate, template_id)
    template = await lock_for_assignment(
        session, principal, InspectionTemplate, template_id, assignee_id=update.assignee_id
    )
    apply_update(template, update, exclude={"items"})
    if update.items:
        template.items = [item.model_dump() for item in update.items]
    await validate_route(session, principal, template.equipment_ids, project_id=project.id)

    # The current period lacks a round if the frequency is new, or if the route was empty.
    today = get_local_day(get_current_time(), project.zone)
    template.next_round_date = min(template.next_round_date, today)
    await generate_rounds(session, [template], today=today)


async def delete_template(
    session: AsyncSession, principal: Principal, *, template_id: UUID
) -> None:
    await lock_owning_project(session, principal, InspectionTemplate, template_id)
    template = await get_scoped(session, principal, InspectionTemplate, template_id, lock=True)
    template.deleted_at = get_current_time()
    unstarted_rounds = await lock_records(
        session,
        InspectionRound,
        InspectionRound.template_id == template_id,
        InspectionRound.started_at.is_(None),
    )
    for inspection_round in unstarted_rounds:
        inspection_round.withdrawn_at = template.deleted_at
        publish_round_change(session, inspection_round)


async def validate_route(
    session: AsyncSession, principal: Principal, equipment_ids: Sequence[UUID], *, project_id: UUID
) -> None:
    known_ids = await session.scalars(
        select(Equipment.id).where(
            match_scope(principal, Equipment, project_id), match_any(Equipment.id, equipment_ids)
        )
    )
    if unknown_ids := set(equipment_ids) - set(known_ids):
        raise InvalidInputError(
            "invalid_route",
            f"Equipment {min(unknown_ids)} is not in project {project_id}",
            field="equipmentIds",
        )


async def remove_from_routes(session: AsyncSession, equipment_ids: Sequence[UUID]) -> None:
    """Remove deleted equipment from templates. Generated rounds keep it as an optional stop."""
    removed_ids = set(equipment_ids)
    is_on_route = InspectionTemplate.equipment_ids.overlap(list(equipment_ids))
    for template in await lock_records(session, InspectionTemplate, is_on_route):
        template.equipment_ids = [
            equipment_id
            for equipment_id in template.equipment_ids
            if equipment_id not in removed_ids
        ]
        template.version += 1

    has_stop = InspectionRound.stops.any(match_any(RoundStop.equipment_id, equipment_ids))
    rounds = await session.scalars(select(InspectionRound).where(IS_PENDING_ROUND, has_stop))
    for inspection_round in rounds:
        publish_round_change(session, inspection_round)
