from collections.abc import Set
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from plantroom.auth.models import User
from plantroom.auth.tokens import revoke_user_tokens
from plantroom.errors import ConflictError, NotFoundError, flush_unique
from plantroom.filters import match_search
from plantroom.mail.service import enqueue_mail
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.models import Project
from plantroom.staff.invitation import render_invitation
from plantroom.staff.models import Role, Staff, StaffProject
from plantroom.staff.schemas import ProfileUpdate, StaffCreate, StaffQuery, StaffUpdate
from plantroom.versioning import apply_update


def select_staff() -> Select[tuple[Staff]]:
    return (
        select(Staff)
        .join(Staff.user)
        .options(
            contains_eager(Staff.user),
            selectinload(Staff.memberships),
            selectinload(Staff.push_registrations),
        )
    )


async def list_staff(session: AsyncSession, *, query: StaffQuery) -> RowPage[Staff]:
    statement = select_staff().where(match_search(query.search, Staff.name, User.email))
    order = [SortKey(Staff.name), SortKey(Staff.user_id)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_staff(session: AsyncSession, *, user_id: UUID, lock: bool = False) -> Staff:
    statement = select_staff().where(Staff.user_id == user_id)
    staff = await session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if staff is None:
        raise NotFoundError("Staff", user_id)
    return staff


async def create_staff(session: AsyncSession, *, values: StaffCreate) -> Staff:
    staff = Staff(
        user=User(email=values.email, language=values.language),
        name=values.name,
        role=values.role,
        memberships=await build_memberships(session, values.project_ids),
        push_registrations=[],
    )
    session.add(staff)
    await flush_staff(session, staff)
    return staff


def send_invitation(session: AsyncSession, *, staff: Staff, server_url: str) -> None:
    if not staff.active:
        raise ConflictError("staff_inactive", f"Staff {staff.user_id} is deactivated")
    content = render_invitation(staff, server_url=server_url)
    enqueue_mail(session, recipient=staff.user.email, content=content)


async def update_staff(session: AsyncSession, *, user_id: UUID, update: StaffUpdate) -> Staff:
    # Locking every admin first stops two admins from demoting each other concurrently.
    admin_ids = await lock_active_admins(session)
    staff = await get_staff(session, user_id=user_id, lock=True)

    apply_update(staff, update, exclude={"email", "language", "project_ids"})
    if admin_ids == {user_id} and not (staff.active and staff.role is Role.ADMIN):
        raise ConflictError("last_admin", f"Staff {user_id} is the last active admin")
    if "project_ids" in update.model_fields_set:
        staff.memberships = await build_memberships(session, update.project_ids)
    staff.user.email = update.email or staff.user.email
    staff.user.language = update.language or staff.user.language
    await flush_staff(session, staff)

    if not staff.active:
        await revoke_user_tokens(session, user_id=user_id)
        await session.refresh(staff, ["push_registrations"])
    return staff


async def update_profile(session: AsyncSession, *, user_id: UUID, update: ProfileUpdate) -> Staff:
    staff = await get_staff(session, user_id=user_id, lock=True)
    for field_name in update.model_fields_set - {"language"}:
        setattr(staff, field_name, getattr(update, field_name))
    if update.language and update.language is not staff.user.language:
        staff.user.language = update.language
        # Admins edit the language too, so their copy of the record is now outdated.
        staff.version += 1
    return staff


async def lock_active_admins(session: AsyncSession) -> set[UUID]:
    return set(
        await session.scalars(
            select(Staff.user_id)
            .where(Staff.role == Role.ADMIN, Staff.active)
            .order_by(Staff.user_id)
            .with_for_update(key_share=True)
        )
    )


async def build_memberships(session: AsyncSession, project_ids: Set[UUID]) -> list[StaffProject]:
    statement = select(Project.id).where(Project.id.in_(project_ids))
    # FOR KEY SHARE, which waits for a concurrent deletion.
    existing_ids = set(await session.scalars(statement.with_for_update(read=True, key_share=True)))
    if unknown_ids := project_ids - existing_ids:
        raise NotFoundError("Project", min(unknown_ids))
    return [StaffProject(project_id=project_id) for project_id in project_ids]


async def flush_staff(session: AsyncSession, staff: Staff) -> None:
    error = ConflictError("duplicate_email", f"email {staff.user.email} is in use", field="email")
    await flush_unique(session, index_name="uq_users_email", error=error)
