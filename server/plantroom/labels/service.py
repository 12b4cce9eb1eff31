import asyncio
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from plantroom.auth.models import User
from plantroom.auth.principal import Principal
from plantroom.auth.rate_limits import RateLimit, count_attempt
from plantroom.auth.scope import get_scoped, select_scoped
from plantroom.equipment.location import format_location
from plantroom.equipment.models import Equipment
from plantroom.errors import InvalidInputError, NotFoundError
from plantroom.filters import match_any, match_values
from plantroom.labels.messages import render_label_mail
from plantroom.labels.pdf import Label, render_labels
from plantroom.labels.schemas import MAX_LABEL_COUNT, LabelMailRead, LabelSelection
from plantroom.mail.service import enqueue_mail
from plantroom.projects.models import Building, Project

MAX_MAILS_PER_WINDOW = 10


async def email_labels(
    session: AsyncSession, principal: Principal, *, selection: LabelSelection
) -> LabelMailRead:
    project = await get_scoped(session, principal, Project, selection.project_id)
    equipment = await list_selected_equipment(session, principal, selection)
    await count_attempt(session, RateLimit(f"labels:{principal.user_id}", MAX_MAILS_PER_WINDOW))
    user = await session.get_one(User, principal.user_id)
    labels = [
        Label(
            url=f"plantroom://equipment/{item.id}",
            code=item.code,
            name=item.name,
            location=format_location(item),
        )
        for item in equipment
    ]
    pdf = await asyncio.to_thread(render_labels, labels, title=project.name)
    content = render_label_mail(
        user.language, project_name=project.name, label_count=len(labels), pdf=pdf
    )
    enqueue_mail(session, recipient=user.email, content=content)
    return LabelMailRead(email=user.email, label_count=len(labels))


async def list_selected_equipment(
    session: AsyncSession, principal: Principal, selection: LabelSelection
) -> Sequence[Equipment]:
    """Return the equipment by location, so that one walk attaches the labels in sheet order."""
    is_at_location = match_values(
        {Equipment.building_id: selection.building_id, Equipment.floor: selection.floor}
    )
    statement = (
        select_scoped(principal, Equipment, selection.project_id)
        .join(Equipment.building)
        .options(contains_eager(Equipment.building))
        .where(is_at_location)
        .order_by(Building.name, Equipment.floor, Equipment.room, Equipment.code)
        .limit(MAX_LABEL_COUNT + 1)
    )
    if selection.equipment_ids:
        statement = statement.where(match_any(Equipment.id, selection.equipment_ids))
    equipment = (await session.scalars(statement)).all()

    if missing_ids := set(selection.equipment_ids or ()) - {item.id for item in equipment}:
        raise NotFoundError("Equipment", min(missing_ids))
    if not equipment:
        raise InvalidInputError("no_equipment", "The selection contains no equipment")
    if len(equipment) > MAX_LABEL_COUNT:
        raise InvalidInputError(
            "too_many_labels",
            f"The selection exceeds {MAX_LABEL_COUNT} labels; narrow it by buildingId and floor",
        )
    return equipment
